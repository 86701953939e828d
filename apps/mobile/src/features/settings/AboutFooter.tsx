import Constants from "expo-constants";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Column } from "@/components/Stack";
import { StepsMascot } from "@/components/StepsMascot";
import { spacing } from "@/theme";

export function AboutFooter() {
  const { t } = useTranslation();
  return (
    <Column gap="xs" style={styles.footer}>
      <StepsMascot mood="cheerful" size={64} />
      <AppText variant="strong">Sıram {Constants.expoConfig?.version}</AppText>
      <AppText variant="caption" color="secondaryText" align="center">
        {t("settings.disclaimer")}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  footer: { flexGrow: 1, alignItems: "center", justifyContent: "center", padding: spacing.lg },
});
