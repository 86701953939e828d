import { useTranslation } from "react-i18next";

import { CardList } from "@/components/CardList";
import type { LabelRowProps } from "@/components/LabelRow";
import { LinkCard } from "@/components/LinkCard";
import type { Catalogue } from "@/features/catalogue/catalogue";
import { SCORE_TYPE_ACCENTS } from "@/features/catalogue/ScoreTypeBadge";
import { joinDetails } from "@/lib/text";

import { ListCaption } from "../ListCaption";
import { NoMatchState } from "../NoMatchState";
import { listScoreTypes } from "../score-types";
import { useProgrammeLabels } from "../use-programme-labels";
import type { SearchMatch } from "./search-departments";

const SCOPE_STYLES = {
  university: { icon: "school", accent: "amber" },
  city: { icon: "location", accent: "pink" },
} as const;

interface SuggestionListProps {
  catalogue: Catalogue;
  matches: SearchMatch[];
  caption?: string;
  onSelect: (match: SearchMatch) => void;
}

export function SuggestionList({ catalogue, matches, caption, onSelect }: SuggestionListProps) {
  const { t } = useTranslation();
  const { translateDepartment } = useProgrammeLabels(catalogue);

  function getLabel({ kind, name, scopeName, programmes }: SearchMatch): LabelRowProps {
    const programmeCount = t("explore.programmeCount", { count: programmes.length });
    if (kind === "university" || kind === "city") {
      return {
        ...SCOPE_STYLES[kind],
        title: name,
        description: joinDetails([scopeName, programmeCount]),
      };
    }
    const scoreTypes = listScoreTypes(programmes);
    return {
      icon: "book",
      accent: SCORE_TYPE_ACCENTS[scoreTypes[0] ?? "TYT"],
      title: name,
      description: joinDetails([
        translateDepartment(name),
        scopeName,
        scoreTypes.map((scoreType) => t(`catalogue.scoreType.${scoreType}`)).join(", "),
        programmeCount,
      ]),
    };
  }

  return (
    <CardList
      data={matches}
      ListHeaderComponent={caption ? <ListCaption text={caption} /> : null}
      ListEmptyComponent={NoMatchState}
      renderItem={({ item }) => <LinkCard {...getLabel(item)} onPress={() => onSelect(item)} />}
    />
  );
}
