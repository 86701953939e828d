import { View } from "react-native";

import { createStylesHook, MIN_TOUCH_SIZE, radius, spacing } from "@/theme";

import { AppText } from "./AppText";
import { Touchable } from "./Touchable";

interface SegmentedControlProps<Option> {
  label: string;
  options: readonly Option[];
  value: Option;
  getLabel: (option: Option) => string;
  onChange: (option: Option) => void;
}

export function SegmentedControl<Option extends string>({
  label,
  options,
  value,
  getLabel,
  onChange,
}: SegmentedControlProps<Option>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => (
        <Touchable
          key={option}
          role="radio"
          aria-checked={option === value}
          onPress={() => onChange(option)}
          style={[styles.segment, option === value && styles.selected]}
        >
          <AppText
            variant="label"
            color={option === value ? "blue" : "secondaryText"}
            align="center"
          >
            {getLabel(option)}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: { flexDirection: "row", backgroundColor: colors.muted, borderRadius: radius.control },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: "center",
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.control,
    borderWidth: spacing.xs,
    borderColor: colors.muted,
  },
  selected: { backgroundColor: colors.surface },
}));
