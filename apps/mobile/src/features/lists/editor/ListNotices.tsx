import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/Notice";
import { officialRanksStore } from "@/features/candidate/candidate-store";
import { listRankedScoreTypes } from "@/features/candidate/ranks";
import { SampleNotice } from "@/features/catalogue/CatalogueNotices";

import { setListRanks } from "../list-edits";
import type { AssessedEntry } from "../list-review";
import { updateList, useListRanks } from "../list-store";
import type { PreferenceList } from "../preference-list";
import { ListRanksDialog } from "./ListRanksDialog";
import { OrderWarning } from "./OrderWarning";

export function ListNotices({ list, entries }: { list: PreferenceList; entries: AssessedEntry[] }) {
  const { t } = useTranslation();
  const [isEditingRanks, setIsEditingRanks] = useState(false);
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
      <OrderWarning entries={entries} />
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
