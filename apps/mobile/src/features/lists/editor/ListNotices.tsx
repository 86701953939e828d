import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/Notice";
import { officialRanksStore } from "@/features/candidate/candidate-store";
import { listRankedScoreTypes } from "@/features/candidate/ranks";
import { SampleNotice } from "@/features/catalogue/CatalogueNotices";

import { setListRanks } from "../list-edits";
import { findOrderWarning } from "../list-review";
import { updateList, useListRanks } from "../list-store";
import type { PreferenceList } from "../preference-list";
import { useAssessedEntries } from "../use-assessed-entries";
import { ListRanksDialog } from "./ListRanksDialog";

export function ListNotices({ list }: { list: PreferenceList }) {
  const { t } = useTranslation();
  const entries = useAssessedEntries(list) ?? [];
  const [isEditingRanks, setIsEditingRanks] = useState(false);
  const orderWarning = findOrderWarning(entries);
  return (
    <>
      <SampleNotice />
      <OfficialRanksOffer list={list} />
      {entries.some(({ assessment }) => assessment.status === "rankNeeded") && (
        <Notice
          accent="blue"
          icon="help-circle"
          message={t("lists.ranks.needed")}
          action={{ label: t("candidate.enterRank"), onPress: () => setIsEditingRanks(true) }}
        />
      )}
      {orderWarning && (
        <Notice
          message={t("lists.orderWarning", {
            count: orderWarning.riskyPositions.length,
            positions: orderWarning.riskyPositions.join(", "),
            safePosition: orderWarning.safePosition,
          })}
        />
      )}
      {isEditingRanks && <ListRanksDialog list={list} onClose={() => setIsEditingRanks(false)} />}
    </>
  );
}

function OfficialRanksOffer({ list }: { list: PreferenceList }) {
  const { t } = useTranslation();
  const officialRanks = officialRanksStore.useValue();
  const ranks = useListRanks(list);
  const isUsingOfficialRanks = listRankedScoreTypes(officialRanks).every(
    (scoreType) => ranks[scoreType]?.rank === officialRanks[scoreType]?.rank,
  );
  if (isUsingOfficialRanks) return null;
  return (
    <Notice
      accent="blue"
      icon="ribbon"
      message={t("lists.ranks.officialOffer")}
      action={{
        label: t("lists.ranks.useOfficial"),
        onPress: () =>
          updateList(list.id, (current) =>
            setListRanks(current, { ...current.ranks, ...officialRanks }),
          ),
      }}
    />
  );
}
