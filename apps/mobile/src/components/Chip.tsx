import type { ReactNode } from "react";
import { ScrollView } from "react-native";

import { borderWidth, createStylesHook, MIN_TOUCH_SIZE, radius, spacing } from "@/theme";

import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Row } from "./Stack";
import { Touchable } from "./Touchable";

interface ChipProps {
  label: string;
  onPress: () => void;
  role: "radio" | "checkbox";
  isSelected: boolean;
}

export function Chip({ label, onPress, role, isSelected }: ChipProps) {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {isSelected && role === "checkbox" && <Icon name="checkmark" size={16} color="blue" />}
      <AppText variant="label" color={isSelected ? "blue" : "text"} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

interface ChipGroupProps<Option> {
  role: "radio" | "checkbox";
  options: readonly Option[];
  selectedOptions: readonly Option[];
  getLabel: (option: Option) => string;
  onPress: (option: Option) => void;
}

export function ChipGroup<Option extends string>({
  role,
  options,
  selectedOptions,
  getLabel,
  onPress,
}: ChipGroupProps<Option>) {
  return (
    <Row wrap>
      {options.map((option) => (
        <Chip
          key={option}
          role={role}
          label={getLabel(option)}
          isSelected={selectedOptions.includes(option)}
          onPress={() => onPress(option)}
        />
      ))}
    </Row>
  );
}

export function ChipScroller({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
    >
      <Row>{children}</Row>
    </ScrollView>
  );
}

const useStyles = createStylesHook((colors) => ({
  chip: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    minWidth: MIN_TOUCH_SIZE + spacing.xs,
    maxWidth: "100%",
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.md,
    backgroundColor: colors.surface,
    borderRadius: radius.control,
    borderWidth: borderWidth.outline,
    borderColor: colors.border,
  },
  selected: { backgroundColor: colors.accents.blue.tint, borderColor: colors.primary },
  label: { flexShrink: 1 },
}));
