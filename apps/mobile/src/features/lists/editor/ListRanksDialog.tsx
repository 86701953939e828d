import { useTranslation } from "react-i18next";

import { useCandidateRanks } from "@/features/candidate/candidate-store";
import { RanksDialog } from "@/features/candidate/RanksDialog";

import { setListRanks } from "../list-edits";
import { updateList } from "../list-store";
import type { PreferenceList } from "../preference-list";

export function ListRanksDialog({ list, onClose }: { list: PreferenceList; onClose: () => void }) {
  const { t } = useTranslation();
  return (
    <RanksDialog
      title={t("lists.ranks.edit")}
      description={t("lists.ranks.description")}
      initialRanks={list.ranks}
      fallbackRanks={useCandidateRanks()}
      editedSource="manual"
      onSave={(ranks) => updateList(list.id, (current) => setListRanks(current, ranks))}
      onClose={onClose}
    />
  );
}
