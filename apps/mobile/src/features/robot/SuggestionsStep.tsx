import { type ReactElement, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { CardList } from "@/components/CardList";
import { Column, Row } from "@/components/Stack";
import type { RiskBand } from "@/features/admission/assessment";
import type { Catalogue } from "@/features/catalogue/catalogue";
import { SampleNotice } from "@/features/catalogue/CatalogueNotices";
import type { Programme } from "@/features/catalogue/types";
import { DEFAULT_SORT_ORDERS, sortProgrammes } from "@/features/explore/table/list-programmes";
import { toggleItem } from "@/lib/arrays";

import { BandHeading } from "./BandHeading";
import { type BandSuggestions, type RobotQuery, suggestProgrammes } from "./suggest-programmes";
import { SuggestionCard } from "./SuggestionCard";

interface SuggestionsStepProps {
  catalogue: Catalogue;
  query: RobotQuery;
  heading: ReactElement;
  selection: Programme[];
  onChange: (selection: Programme[]) => void;
  onOpenProgramme: (programmeCode: string) => void;
}

function isBandGroup(row: BandSuggestions | Programme): row is BandSuggestions {
  return "band" in row;
}

export function SuggestionsStep({
  catalogue,
  query,
  heading,
  selection,
  onChange,
  onOpenProgramme,
}: SuggestionsStepProps) {
  const { t } = useTranslation();
  const [expandedBand, setExpandedBand] = useState<RiskBand>();
  const groups = useMemo(() => suggestProgrammes(catalogue, query), [catalogue, query]);
  const rows = useMemo(() => {
    const expandedGroup = groups.find(({ band }) => band === expandedBand);
    return expandedGroup
      ? [expandedGroup, ...sortProgrammes(expandedGroup.listMatches(), DEFAULT_SORT_ORDERS.minRank)]
      : groups.flatMap((group) => [group, ...group.picks]);
  }, [groups, expandedBand]);
  const unselectedPicks = groups
    .flatMap(({ picks }) => picks)
    .filter((pick) => !selection.includes(pick));

  const header = (
    <Column gap="md">
      {heading}
      <SampleNotice />
      <Row wrap>
        {unselectedPicks.length > 0 && (
          <Button
            fill
            variant="secondary"
            size="small"
            icon="checkmark-done"
            label={t("robot.suggestions.addAll", { count: unselectedPicks.length })}
            onPress={() => onChange([...selection, ...unselectedPicks])}
          />
        )}
        {selection.length > 0 && (
          <Button
            fill
            variant="secondary"
            size="small"
            label={t("robot.suggestions.clear")}
            onPress={() => onChange([])}
          />
        )}
      </Row>
    </Column>
  );

  return (
    <CardList
      key={expandedBand}
      data={rows}
      extraData={selection}
      isFullWidth={isBandGroup}
      getItemType={(row) => (isBandGroup(row) ? "heading" : "programme")}
      ListHeaderComponent={header}
      renderItem={({ item }) =>
        isBandGroup(item) ? (
          <BandHeading
            catalogue={catalogue}
            query={query}
            group={item}
            isExpanded={expandedBand !== undefined}
            onToggle={() => setExpandedBand(expandedBand ? undefined : item.band)}
          />
        ) : (
          <SuggestionCard
            catalogue={catalogue}
            programme={item}
            rank={query.rank}
            isSelected={selection.includes(item)}
            onToggle={() => onChange(toggleItem(selection, item))}
            onOpen={() => onOpenProgramme(item.code)}
          />
        )
      }
    />
  );
}
