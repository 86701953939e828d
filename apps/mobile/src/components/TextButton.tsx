import { StyleSheet } from "react-native";

import { type ForegroundColor, MIN_TOUCH_SIZE, spacing } from "@/theme";

import { AppText } from "./AppText";
import type { Action } from "./Button";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

export function TextButton({
  label,
  icon,
  onPress,
  color = "blue",
}: Action & { color?: ForegroundColor }) {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      {icon && <Icon name={icon} size={18} color={color} />}
      <AppText variant="label" color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
  },
  label: { flexShrink: 1 },
});
