import { useTranslation } from "react-i18next";

import { CardList } from "@/components/CardList";
import { LinkCard } from "@/components/LinkCard";
import type { Catalogue } from "@/features/catalogue/catalogue";
import { joinDetails } from "@/lib/text";

import { ListCaption } from "../ListCaption";
import { NoMatchState } from "../NoMatchState";
import { useProgrammeLabels } from "../use-programme-labels";
import type { SearchMatch } from "./search-departments";

const KIND_STYLES = {
  department: { icon: "book", accent: "teal" },
  programme: { icon: "book", accent: "teal" },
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
  return (
    <CardList
      data={matches}
      ListHeaderComponent={caption ? <ListCaption text={caption} /> : null}
      ListEmptyComponent={NoMatchState}
      renderItem={({ item }) => (
        <LinkCard
          {...KIND_STYLES[item.kind]}
          title={item.name}
          description={joinDetails([
            translateDepartment(item.name),
            item.scopeName,
            t("explore.programmeCount", { count: item.programmes.length }),
          ])}
          onPress={() => onSelect(item)}
        />
      )}
    />
  );
}
