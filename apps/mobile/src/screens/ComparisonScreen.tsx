import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/EmptyState";
import { Notice } from "@/components/Notice";
import { Screen, ScrollBody } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { useCatalogue } from "@/features/catalogue/catalogue-store";
import { SampleNotice } from "@/features/catalogue/CatalogueNotices";
import { useComparedProgrammes } from "@/features/explore/comparison/comparison-store";
import { ComparisonTable } from "@/features/explore/comparison/ComparisonTable";
import type { StackScreenProps } from "@/navigation/routes";

export function ComparisonScreen({ navigation }: StackScreenProps<"Comparison">) {
  const { t } = useTranslation();
  const catalogue = useCatalogue();
  const programmes = useComparedProgrammes(catalogue);
  return (
    <Screen
      header={<ScreenHeader title={t("explore.comparison.title")} onBack={navigation.goBack} />}
    >
      <ScrollBody>
        <SampleNotice />
        {programmes.length === 1 && (
          <Notice accent="blue" icon="git-compare" message={t("explore.comparison.pickAnother")} />
        )}
        {catalogue && programmes.length > 0 ? (
          <ComparisonTable catalogue={catalogue} programmes={programmes} />
        ) : (
          <EmptyState
            title={t("explore.comparison.emptyTitle")}
            message={t("explore.comparison.emptyMessage")}
            action={{ label: t("explore.comparison.findProgramme"), onPress: navigation.goBack }}
          />
        )}
      </ScrollBody>
    </Screen>
  );
}
