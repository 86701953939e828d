import { View } from "react-native";

import { MAX_FIGURE_FONT_SCALE } from "@/theme";

import { AppText } from "./AppText";

export function Figure({ label, value }: { label: string; value: string }) {
  return (
    <View>
      <AppText variant="small" color="secondaryText">
        {label}
      </AppText>
      <AppText variant="title" maxFontSizeMultiplier={MAX_FIGURE_FONT_SCALE}>
        {value}
      </AppText>
    </View>
  );
}
