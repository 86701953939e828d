import { StyleSheet, View, type ViewProps } from "react-native";

import { spacing } from "@/theme";

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing;
  /** Takes the free space of its parent. */
  fill?: boolean;
}

export function Column({ gap, fill, style, ...props }: StackProps) {
  return <View style={[gap && { gap: spacing[gap] }, fill && styles.fill, style]} {...props} />;
}

interface RowProps extends StackProps {
  wrap?: boolean;
  /** Pushes the children to the two ends. */
  spread?: boolean;
}

export function Row({ gap = "sm", wrap, spread, style, ...props }: RowProps) {
  return (
    <Column
      gap={gap}
      style={[styles.row, wrap && styles.wrap, spread && styles.spread, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: "row", alignItems: "center" },
  wrap: { flexWrap: "wrap" },
  spread: { justifyContent: "space-between" },
});
