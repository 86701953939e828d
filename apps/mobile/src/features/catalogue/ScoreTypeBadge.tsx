import { useTranslation } from "react-i18next";

import { Badge } from "@/components/Badge";
import type { AccentName } from "@/theme";

import type { ScoreType } from "./types";

export const SCORE_TYPE_ACCENTS: Record<ScoreType, AccentName> = {
  SAY: "blue",
  EA: "purple",
  SOZ: "pink",
  DIL: "teal",
  TYT: "grey",
};

interface ScoreTypeBadgeProps {
  scoreType: ScoreType;
  /** Follows the name, as in "SAY 49.088". */
  detail?: string;
}

export function ScoreTypeBadge({ scoreType, detail }: ScoreTypeBadgeProps) {
  const { t } = useTranslation();
  const name = t(`catalogue.scoreType.${scoreType}`);
  return (
    <Badge label={detail ? `${name} ${detail}` : name} accent={SCORE_TYPE_ACCENTS[scoreType]} />
  );
}
