import { borderWidth, createStylesHook, MIN_TOUCH_SIZE, radius } from "@/theme";

import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

interface AddToggleProps {
  label: string;
  isAdded: boolean;
  onPress: () => void;
}

export function AddToggle({ label, isAdded, onPress }: AddToggleProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isAdded}
      onPress={onPress}
      style={[styles.toggle, isAdded && styles.added]}
    >
      <Icon name={isAdded ? "checkmark" : "add"} size={24} color={isAdded ? "onPrimary" : "blue"} />
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  toggle: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.surface,
    borderRadius: radius.control,
    borderWidth: borderWidth.outline,
    borderBottomWidth: borderWidth.edge,
    borderColor: colors.border,
    borderBottomColor: colors.edge,
  },
  added: {
    backgroundColor: colors.primary,
    borderColor: colors.primary,
    borderBottomColor: colors.primaryEdge,
  },
}));
