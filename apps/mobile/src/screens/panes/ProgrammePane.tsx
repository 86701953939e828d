import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { useCandidateRanks } from "@/features/candidate/candidate-store";
import { createProgrammeReference } from "@/features/candidate/programme-reference";
import { ProgrammeDetail } from "@/features/explore/detail/ProgrammeDetail";
import { AddToListSheet } from "@/features/lists/AddToListSheet";
import { useStackNavigation } from "@/navigation/routes";

import type { DetailPaneProps } from "./detail-pane-props";
import { DiscontinuedPane } from "./DiscontinuedPane";

export function ProgrammePane({ catalogue, target, onOpen, onBack }: DetailPaneProps<"programme">) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const candidateRanks = useCandidateRanks();
  const [isPickingList, setIsPickingList] = useState(false);
  const programme = catalogue.programmesByCode.get(target.programmeCode);
  if (!programme) return <DiscontinuedPane onBack={onBack} />;
  return (
    <Screen
      header={<ScreenHeader title={t("explore.detail.title")} onBack={onBack} />}
      footer={
        <Button
          fill
          icon="add"
          label={t("lists.add.title")}
          onPress={() => setIsPickingList(true)}
        />
      }
    >
      <ProgrammeDetail
        catalogue={catalogue}
        programme={programme}
        ranks={{ ...candidateRanks, ...target.ranks }}
        onOpenUniversity={() =>
          onOpen({ kind: "university", universityCode: programme.universityCode })
        }
        onOpenComparison={() => navigation.navigate("Comparison")}
      />
      {isPickingList && (
        <AddToListSheet
          content={{ entries: [createProgrammeReference(catalogue, programme)] }}
          onClose={() => setIsPickingList(false)}
        />
      )}
    </Screen>
  );
}
