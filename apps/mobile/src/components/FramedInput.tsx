import { type ReactNode, use, useRef, useState } from "react";
import {
  Platform,
  Pressable,
  StyleSheet,
  TextInput,
  type TextInputProps,
  View,
} from "react-native";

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

const IS_ANDROID = Platform.OS === "android";

interface FramedInputProps extends TextInputProps {
  label: string;
  isInvalid?: boolean;
  isCentered?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** The frame, focus state and typography that every input shares. */
export function FramedInput({
  label,
  isInvalid,
  isCentered,
  selectTextOnFocus,
  leading,
  trailing,
  style,
  ...props
}: FramedInputProps) {
  const colors = useColors();
  const styles = useStyles();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.frame, isFocused && styles.focused, isInvalid && styles.invalid]}>
      {leading}
      <View style={styles.inputArea}>
        <TextInput
          ref={inputRef}
          enterKeyHint={props.multiline ? undefined : "done"}
          // Android selects the text again at the next layout, where it would erase a typed digit.
          selectTextOnFocus={selectTextOnFocus && !IS_ANDROID}
          aria-label={label}
          autoCorrect={false}
          keyboardAppearance={use(ColorSchemeContext)}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.secondaryText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, isCentered && styles.centered, style]}
          {...props}
        />
        {/* On Android a centred input swallows the scroll gestures that start on it. */}
        {IS_ANDROID && isCentered && !isFocused && (
          <Pressable
            accessible={false}
            onPress={() => inputRef.current?.focus()}
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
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
  inputArea: { flex: 1, flexDirection: "row" },
  centered: { textAlign: "center" },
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
