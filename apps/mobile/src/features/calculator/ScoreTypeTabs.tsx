import { useTranslation } from "react-i18next";

import { ChipGroup } from "@/components/Chip";
import type { ScoreType } from "@/features/catalogue/types";

interface ScoreTypeTabsProps {
  scoreTypes: readonly ScoreType[];
  value: ScoreType;
  onChange: (scoreType: ScoreType) => void;
}

export function ScoreTypeTabs({ scoreTypes, value, onChange }: ScoreTypeTabsProps) {
  const { t } = useTranslation();
  if (scoreTypes.length === 0) return null;
  return (
    <ChipGroup
      role="radio"
      options={scoreTypes}
      selectedOptions={[value]}
      getLabel={(scoreType) => t(`catalogue.scoreType.${scoreType}`)}
      onPress={onChange}
    />
  );
}
