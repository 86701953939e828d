import { Children, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing, useWindowClass } from "@/theme";

interface GridProps {
  phoneColumnCount?: number;
  tabletColumnCount?: number;
  children: ReactNode;
}

export function Grid({ phoneColumnCount = 1, tabletColumnCount = 2, children }: GridProps) {
  const columnCount = useWindowClass().isTablet ? tabletColumnCount : phoneColumnCount;
  return (
    <View style={styles.grid}>
      {Children.map(children, (child) =>
        child ? (
          <View style={[styles.cell, { width: `${100 / columnCount}%` }]}>{child}</View>
        ) : null,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -spacing.md / 2 },
  cell: { padding: spacing.md / 2 },
});
