import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import { Chip, ChipScroller } from "@/components/Chip";
import { Toolbar } from "@/components/Screen";
import { SearchField } from "@/components/SearchField";
import type { Catalogue } from "@/features/catalogue/catalogue";
import { joinDetails } from "@/lib/text";

import { listLargestDepartments, searchDepartments, type SearchMatch } from "./search-departments";
import { SuggestionList } from "./SuggestionList";
import { ProgrammeTable } from "../table/ProgrammeTable";
import type { RowOptions } from "../table/ProgrammeTableRow";

const ROW_TITLES = {
  department: "university",
  university: "programme",
  city: "both",
  programme: "both",
} as const;

function getMatchLabel({ name, scopeName }: SearchMatch): string {
  return joinDetails([name, scopeName]);
}

export function DepartmentSearch({
  catalogue,
  rowOptions,
}: {
  catalogue: Catalogue;
  rowOptions: RowOptions;
}) {
  const { t } = useTranslation();
  const [query, setQuery] = useState("");
  const [selectedMatch, setSelectedMatch] = useState<SearchMatch>();
  const hasQuery = query.trim() !== "";
  const matches = useMemo(
    () => (hasQuery ? searchDepartments(catalogue, query) : listLargestDepartments(catalogue)),
    [catalogue, hasQuery, query],
  );
  // A whole name opens its table without another tap.
  const openMatch = selectedMatch ?? matches.find(({ isExact }) => isExact);

  function changeQuery(text: string) {
    setQuery(text);
    setSelectedMatch(undefined);
  }

  function selectMatch(match: SearchMatch) {
    Keyboard.dismiss();
    setQuery(getMatchLabel(match));
    setSelectedMatch(match);
  }

  function selectBestMatch() {
    const bestMatch = openMatch ?? matches[0];
    if (hasQuery && bestMatch) selectMatch(bestMatch);
  }

  return (
    <>
      <Toolbar>
        <SearchField
          label={t("explore.search.department")}
          query={query}
          onChange={changeQuery}
          onSubmit={selectBestMatch}
        />
        {openMatch && !selectedMatch && matches.length > 1 && (
          <ChipScroller>
            {matches.map((match, index) => (
              <Chip
                key={index}
                role="radio"
                label={getMatchLabel(match)}
                isSelected={match === openMatch}
                onPress={() => selectMatch(match)}
              />
            ))}
          </ChipScroller>
        )}
      </Toolbar>
      {openMatch ? (
        <ProgrammeTable
          key={getMatchLabel(openMatch)}
          catalogue={catalogue}
          programmes={openMatch.programmes}
          rowTitle={ROW_TITLES[openMatch.kind]}
          rowOptions={rowOptions}
        />
      ) : (
        <SuggestionList
          catalogue={catalogue}
          matches={matches}
          caption={hasQuery ? undefined : t("explore.search.largestDepartments")}
          onSelect={selectMatch}
        />
      )}
    </>
  );
}
