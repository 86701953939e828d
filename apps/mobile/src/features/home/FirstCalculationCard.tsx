import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { PressableCard } from "@/components/Card";
import { Icon } from "@/components/Icon";
import { LabelRow } from "@/components/LabelRow";
import { Column } from "@/components/Stack";
import { StepsMascot } from "@/components/StepsMascot";

export function FirstCalculationCard({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();
  return (
    <PressableCard onPress={onPress} style={styles.card}>
      <StepsMascot mood="curious" size={72} />
      <Column fill>
        <LabelRow
          title={t("calculator.history.emptyTitle")}
          description={t("calculator.history.emptyMessage")}
        >
          <Icon name="chevron-forward" />
        </LabelRow>
      </Column>
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexDirection: "row", alignItems: "center" },
});
