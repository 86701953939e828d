import { useTranslation } from "react-i18next";

import { Grid } from "@/components/Grid";
import { Notice } from "@/components/Notice";
import { Screen, ScrollBody } from "@/components/Screen";
import { calculationStore } from "@/features/calculator/calculation-store";
import { CalculationCard } from "@/features/calculator/CalculationCard";
import { TrendCard } from "@/features/calculator/history/TrendCard";
import { OfficialRanksCard } from "@/features/candidate/OfficialRanksCard";
import { TargetCard } from "@/features/candidate/TargetCard";
import { useReferenceData } from "@/features/catalogue/catalogue-store";
import { CatalogueNotices } from "@/features/catalogue/CatalogueNotices";
import { CountdownBanner } from "@/features/home/CountdownBanner";
import { DownloadBanner } from "@/features/home/DownloadBanner";
import { FirstCalculationCard } from "@/features/home/FirstCalculationCard";
import { HomeHeader } from "@/features/home/HomeHeader";
import { HomeTiles, type TileName } from "@/features/home/HomeTiles";
import { useHasUnreadableData } from "@/lib/user-data/persisted-stores";
import type { TabScreenProps } from "@/navigation/routes";
import { useWindowClass } from "@/theme";

export function HomeScreen({ navigation }: TabScreenProps<"Home">) {
  const { t } = useTranslation();
  const { isTablet } = useWindowClass();
  const examConfig = useReferenceData()?.examConfig;
  const hasUnreadableData = useHasUnreadableData();
  const calculations = calculationStore.useRecords();
  const [latestCalculation] = calculations;

  function openTile(name: TileName) {
    if (name === "calculator") navigation.navigate("Calculator");
    else if (name === "robot") navigation.navigate("Robot");
    else if (name === "lists") navigation.navigate("Lists");
    else navigation.navigate("Explore", { mode: name });
  }

  return (
    <Screen header={<HomeHeader dataYear={examConfig?.dataYear} />}>
      <ScrollBody>
        <CatalogueNotices />
        {hasUnreadableData && <Notice message={t("home.unreadableData")} />}
        <Grid>
          {examConfig ? <CountdownBanner examConfig={examConfig} /> : <DownloadBanner />}
          {latestCalculation ? (
            <CalculationCard
              calculation={latestCalculation}
              title={t("home.latestCalculation")}
              onPress={() =>
                navigation.navigate("Results", { calculationId: latestCalculation.id })
              }
            />
          ) : (
            <FirstCalculationCard onPress={() => navigation.navigate("Calculator")} />
          )}
        </Grid>
        <TargetCard
          calculations={calculations}
          onOpenProgramme={(programmeCode) =>
            navigation.navigate("Detail", { kind: "programme", programmeCode })
          }
        />
        <HomeTiles onOpen={openTile} />
        <OfficialRanksCard />
        {isTablet && <TrendCard calculations={calculations} />}
      </ScrollBody>
    </Screen>
  );
}
