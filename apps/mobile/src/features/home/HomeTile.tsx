import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { PressableCard } from "@/components/Card";
import { IconTile } from "@/components/Icon";
import type { LabelRowProps } from "@/components/LabelRow";
import { MAX_FIGURE_FONT_SCALE, spacing } from "@/theme";

export function HomeTile({
  icon,
  accent,
  title,
  description,
  onPress,
}: Required<LabelRowProps> & { onPress: () => void }) {
  return (
    <PressableCard
      aria-label={title}
      accessibilityHint={description}
      onPress={onPress}
      style={styles.tile}
    >
      <IconTile name={icon} accent={accent} />
      <View>
        <AppText variant="strong" maxFontSizeMultiplier={MAX_FIGURE_FONT_SCALE}>
          {title}
        </AppText>
        <AppText variant="caption" color="secondaryText">
          {description}
        </AppText>
      </View>
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: spacing.sm },
});
