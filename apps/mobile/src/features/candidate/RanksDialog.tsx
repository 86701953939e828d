import { useState } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/AppText";
import { Dialog } from "@/components/Dialog";
import { mapScoreTypes } from "@/features/calculator/calculation";
import { SCORE_TYPES } from "@/features/catalogue/types";

import { RankField } from "./RankField";
import { type CandidateRank, type CandidateRanks, isInvalidRankText, parseRank } from "./ranks";
import { useRanksFormatter } from "./use-ranks-formatter";

interface RanksDialogProps {
  title: string;
  description: string;
  initialRanks: CandidateRanks;
  /** What a blank field stands for, shown as its placeholder. */
  fallbackRanks?: CandidateRanks;
  /** The source of a rank that the user changes. The others keep theirs. */
  editedSource: CandidateRank["source"];
  onSave: (ranks: CandidateRanks) => void;
  onClose: () => void;
}

export function RanksDialog({
  title,
  description,
  initialRanks,
  fallbackRanks = {},
  editedSource,
  onSave,
  onClose,
}: RanksDialogProps) {
  const { t } = useTranslation();
  const formatRanks = useRanksFormatter();
  const initialTexts = mapScoreTypes((scoreType) => String(initialRanks[scoreType]?.rank ?? ""));
  const [texts, setTexts] = useState(initialTexts);

  function saveRanks() {
    const ranks: CandidateRanks = {};
    for (const scoreType of SCORE_TYPES) {
      const rank = parseRank(texts[scoreType]);
      if (rank === null) continue;
      const initialRank = initialRanks[scoreType];
      ranks[scoreType] = rank === initialRank?.rank ? initialRank : { rank, source: editedSource };
    }
    onSave(ranks);
    onClose();
  }

  return (
    <Dialog
      title={title}
      hasChanges={SCORE_TYPES.some((scoreType) => texts[scoreType] !== initialTexts[scoreType])}
      onCancel={onClose}
      confirmButton={{
        label: t("common.save"),
        isDisabled: Object.values(texts).some(isInvalidRankText),
        onPress: saveRanks,
      }}
    >
      <AppText color="secondaryText">{description}</AppText>
      {SCORE_TYPES.map((scoreType) => (
        <RankField
          key={scoreType}
          label={t("candidate.rankOfType", { scoreType: t(`catalogue.scoreType.${scoreType}`) })}
          text={texts[scoreType]}
          placeholder={formatRanks(fallbackRanks, [scoreType])}
          onChange={(text) => setTexts({ ...texts, [scoreType]: text })}
        />
      ))}
    </Dialog>
  );
}
