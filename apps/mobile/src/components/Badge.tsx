import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { type AccentName, radius, spacing, useColors } from "@/theme";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";

interface BadgeProps {
  label: string;
  accent?: AccentName;
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
}

export function Badge({ label, accent = "grey", icon, style }: BadgeProps) {
  const { accents } = useColors();
  return (
    <View style={[styles.badge, { backgroundColor: accents[accent].tint }, style]}>
      {icon && <Icon name={icon} size={14} color={accent} />}
      <AppText variant="badge" color={accent} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    maxWidth: "100%",
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radius.badge,
  },
  label: { flexShrink: 1 },
});
