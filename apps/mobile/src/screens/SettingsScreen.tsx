import Constants from "expo-constants";
import { useTranslation } from "react-i18next";

import { Grid } from "@/components/Grid";
import { MascotTip } from "@/components/MascotTip";
import { Screen, ScrollBody } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { Column } from "@/components/Stack";
import { AppearanceCard } from "@/features/settings/AppearanceCard";
import { CatalogueCard } from "@/features/settings/CatalogueCard";
import { DeleteDataCard } from "@/features/settings/DeleteDataCard";
import { InformationCards } from "@/features/settings/InformationCards";

export function SettingsScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t("common.tabs.Settings")} />}>
      <ScrollBody>
        <Grid>
          <Column gap="md">
            <AppearanceCard />
            <CatalogueCard />
          </Column>
          <Column gap="md">
            <InformationCards />
            <DeleteDataCard />
          </Column>
        </Grid>
        <MascotTip
          title={`Sıram ${Constants.expoConfig?.version ?? ""}`}
          text={t("settings.disclaimer")}
        />
      </ScrollBody>
    </Screen>
  );
}
