import { useState } from "react";
import { useTranslation } from "react-i18next";

import { LinkCard } from "@/components/LinkCard";

import { officialRanksStore } from "./candidate-store";
import { OfficialRanksDialog } from "./OfficialRanksDialog";
import { useRanksFormatter } from "./use-ranks-formatter";

export function OfficialRanksCard() {
  const { t } = useTranslation();
  const formatRanks = useRanksFormatter();
  const officialRanks = officialRanksStore.useValue();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <LinkCard
        icon="ribbon"
        accent="amber"
        title={t("candidate.official.title")}
        description={formatRanks(officialRanks) || t("candidate.official.prompt")}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && <OfficialRanksDialog onClose={() => setIsEditing(false)} />}
    </>
  );
}
