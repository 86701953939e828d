import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/EmptyState";
import { IconButton } from "@/components/IconButton";
import { Screen, ScrollBody } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { SplitView } from "@/components/SplitView";
import { calculationStore } from "@/features/calculator/calculation-store";
import { HistoryList } from "@/features/calculator/history/HistoryList";
import { TrendCard } from "@/features/calculator/history/TrendCard";
import { useReferenceData } from "@/features/catalogue/catalogue-store";
import type { TabScreenProps } from "@/navigation/routes";

import { MissingCatalogueScreen } from "./MissingCatalogueScreen";
import { ResultsPane } from "./panes/ResultsPane";
import { usePaneSelection } from "./panes/use-pane-selection";

export function HistoryScreen({ navigation }: TabScreenProps<"History">) {
  const { t } = useTranslation();
  const hasReferenceData = useReferenceData() !== null;
  const calculations = calculationStore.useRecords();
  const { selectedRecord, openRecord } = usePaneSelection(calculations, (calculationId) =>
    navigation.navigate("Results", { calculationId }),
  );
  const createAction = {
    label: t("calculator.history.create"),
    onPress: () => navigation.navigate("Calculator"),
  };

  if (calculations.length === 0) {
    if (!hasReferenceData) return <MissingCatalogueScreen title={t("common.tabs.History")} />;
    return (
      <Screen header={<ScreenHeader title={t("common.tabs.History")} />}>
        <ScrollBody>
          <EmptyState
            title={t("calculator.history.emptyTitle")}
            message={t("calculator.history.emptyMessage")}
            action={{ ...createAction, icon: "calculator" }}
          />
        </ScrollBody>
      </Screen>
    );
  }

  return (
    <SplitView
      detail={
        selectedRecord && <ResultsPane key={selectedRecord.id} calculation={selectedRecord} />
      }
    >
      <Screen
        header={
          <ScreenHeader title={t("common.tabs.History")}>
            <IconButton icon="add-circle" size={34} color="blue" {...createAction} />
          </ScreenHeader>
        }
      >
        <HistoryList
          calculations={calculations}
          selectedId={selectedRecord?.id}
          header={<TrendCard calculations={calculations} />}
          onOpen={openRecord}
        />
      </Screen>
    </SplitView>
  );
}
