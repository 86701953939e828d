import { ActivityIndicator } from "react-native";

import { borderWidth, createStylesHook, MIN_TOUCH_SIZE, radius, spacing } from "@/theme";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

export interface Action {
  label: string;
  icon?: IconName;
  onPress: () => void;
}

interface ButtonProps extends Action {
  variant?: "primary" | "secondary" | "danger";
  size?: "regular" | "small";
  /** Takes a share of the free width of its row. */
  fill?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
}

const LABEL_COLORS = {
  primary: "onPrimary",
  danger: "onPrimary",
  secondary: "text",
  disabled: "secondaryText",
} as const;

export function Button({
  label,
  icon,
  onPress,
  variant = "primary",
  size = "regular",
  fill,
  isDisabled,
  isBusy,
}: ButtonProps) {
  const styles = useStyles();
  const appearance = isDisabled || isBusy ? "disabled" : variant;
  const color = LABEL_COLORS[appearance];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={appearance === "disabled"}
      feedback="sink"
      onPress={onPress}
      style={[styles.button, styles[size], styles[appearance], fill && styles.fill]}
    >
      {isBusy ? <ActivityIndicator /> : icon && <Icon name={icon} color={color} size={18} />}
      <AppText
        variant={size === "small" ? "label" : "strong"}
        color={color}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
    borderBottomWidth: borderWidth.edge,
  },
  regular: { minHeight: 52, paddingHorizontal: spacing.lg },
  small: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.md },
  fill: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.sm },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.primary, borderColor: colors.primaryEdge },
  danger: { backgroundColor: colors.danger, borderColor: colors.dangerEdge },
  secondary: {
    backgroundColor: colors.surface,
    borderWidth: borderWidth.outline,
    borderColor: colors.border,
    borderBottomColor: colors.edge,
  },
  disabled: { backgroundColor: colors.muted, borderColor: colors.edge },
}));
