import { useState } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/AppText";
import { TextButton } from "@/components/TextButton";
import { OfficialRanksDialog } from "@/features/candidate/OfficialRanksDialog";
import type { CandidateRanks } from "@/features/candidate/ranks";
import { useRanksFormatter } from "@/features/candidate/use-ranks-formatter";
import type { Programme } from "@/features/catalogue/types";

import { listScoreTypes } from "../score-types";

/** Says once, rather than on every row, which ranks judge `programmes` and which are missing. */
export function RankBasis({
  programmes,
  ranks,
}: {
  programmes: Programme[];
  ranks: CandidateRanks;
}) {
  const { t } = useTranslation();
  const formatRanks = useRanksFormatter();
  const [isEditing, setIsEditing] = useState(false);
  const scoreTypes = listScoreTypes(programmes);
  const knownRanks = formatRanks(ranks, scoreTypes);
  const missingTypes = scoreTypes
    .filter((type) => !ranks[type])
    .map((type) => t(`catalogue.scoreType.${type}`));
  return (
    <>
      {knownRanks !== "" && (
        <AppText variant="small" color="secondaryText">
          {t("admission.basis", { ranks: knownRanks })}
        </AppText>
      )}
      {missingTypes.length > 0 && (
        <TextButton
          icon="create-outline"
          label={t("explore.table.rankNeeded", { scoreTypes: missingTypes.join(", ") })}
          onPress={() => setIsEditing(true)}
        />
      )}
      {isEditing && <OfficialRanksDialog onClose={() => setIsEditing(false)} />}
    </>
  );
}
