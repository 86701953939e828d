import { type ReactNode, use, useState } from "react";
import { TextInput, type TextInputProps, View } from "react-native";

import {
  borderWidth,
  ColorSchemeContext,
  createStylesHook,
  fontFamily,
  MAX_FONT_SCALE,
  MIN_TOUCH_SIZE,
  radius,
  typography,
  useColors,
} from "@/theme";

interface FramedInputProps extends TextInputProps {
  label: string;
  isInvalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** The frame, focus state and typography that every input shares. */
export function FramedInput({
  label,
  isInvalid,
  leading,
  trailing,
  style,
  ...props
}: FramedInputProps) {
  const colors = useColors();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.frame, isFocused && styles.focused, isInvalid && styles.invalid]}>
      {leading}
      <TextInput
        aria-label={label}
        autoCorrect={false}
        keyboardAppearance={use(ColorSchemeContext)}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.secondaryText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, style]}
        {...props}
      />
      {trailing}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: {
    flexDirection: "row",
    overflow: "hidden",
    backgroundColor: colors.surface,
    borderRadius: radius.control,
    borderWidth: borderWidth.outline,
    borderColor: colors.border,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    padding: 0,
    color: colors.text,
    fontFamily: fontFamily.bold,
    fontSize: typography.strong.fontSize,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
}));
