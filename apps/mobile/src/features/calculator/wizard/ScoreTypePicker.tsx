import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { AppText } from "@/components/AppText";
import { ChipGroup } from "@/components/Chip";
import { FieldError } from "@/components/FieldError";
import { Column } from "@/components/Stack";
import { SCORE_TYPES } from "@/features/catalogue/types";
import { toggleItem } from "@/lib/arrays";

import type { DraftStore } from "./draft-store";

export function ScoreTypePicker({ draftStore }: { draftStore: DraftStore }) {
  const { t } = useTranslation();
  const scoreTypes = useStore(draftStore, (draft) => draft.scoreTypes);
  return (
    <Column gap="xs">
      <AppText variant="small" color="secondaryText">
        {t("calculator.wizard.scoreTypes")}
      </AppText>
      <ChipGroup
        role="checkbox"
        options={SCORE_TYPES}
        selectedOptions={scoreTypes}
        getLabel={(scoreType) => t(`catalogue.scoreType.${scoreType}`)}
        onPress={(scoreType) =>
          draftStore.setState({ scoreTypes: toggleItem(scoreTypes, scoreType) })
        }
      />
      {scoreTypes.length === 0 && <FieldError message={t("calculator.wizard.error.noScoreType")} />}
    </Column>
  );
}
