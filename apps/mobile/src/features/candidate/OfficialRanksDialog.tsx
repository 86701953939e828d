import { useTranslation } from "react-i18next";

import { officialRanksStore } from "./candidate-store";
import { RanksDialog } from "./RanksDialog";

export function OfficialRanksDialog({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  return (
    <RanksDialog
      title={t("candidate.official.title")}
      description={t("candidate.official.description")}
      initialRanks={officialRanksStore.useValue()}
      editedSource="official"
      onSave={officialRanksStore.setValue}
      onClose={onClose}
    />
  );
}
