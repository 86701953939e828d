import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { createStylesHook, radius, spacing } from "@/theme";

import { Card } from "./Card";
import { Column } from "./Stack";

const CARD_OPACITIES = [1, 0.8, 0.6, 0.4, 0.2];

export function Skeleton() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Column gap="md" accessible role="progressbar" aria-label={t("common.loading")}>
      {CARD_OPACITIES.map((opacity) => (
        <Card key={opacity} style={{ opacity }}>
          <View style={[styles.line, styles.shortLine]} />
          <View style={styles.line} />
          <View style={styles.line} />
        </Card>
      ))}
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  line: { height: spacing.lg, borderRadius: radius.badge, backgroundColor: colors.muted },
  shortLine: { width: "55%" },
}));
