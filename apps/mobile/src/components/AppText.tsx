import { Text, type TextProps } from "react-native";

import {
  type ForegroundColor,
  getForegroundColor,
  MAX_FONT_SCALE,
  typography,
  useColors,
} from "@/theme";

interface AppTextProps extends TextProps {
  variant?: keyof typeof typography;
  color?: ForegroundColor;
  align?: "center" | "right";
}

export function AppText({
  variant = "body",
  color = "text",
  align,
  style,
  ...props
}: AppTextProps) {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        typography[variant],
        { color: getForegroundColor(colors, color), textAlign: align },
        style,
      ]}
      {...props}
    />
  );
}
