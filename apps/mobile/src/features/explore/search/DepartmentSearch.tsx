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
import { NO_FILTERS } from "../filters/programme-filters";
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
  const [filters, setFilters] = useState(NO_FILTERS);
  const [selection, setSelection] = useState<{ match: SearchMatch; catalogue: Catalogue }>();
  // A match holds programmes, so it does not outlive its catalogue.
  const selectedMatch = selection?.catalogue === catalogue ? selection.match : undefined;
  const hasQuery = query.trim() !== "";
  const matches = useMemo(
    () => (hasQuery ? searchDepartments(catalogue, query) : listLargestDepartments(catalogue)),
    [catalogue, hasQuery, query],
  );
  // A whole name opens its table without another tap.
  const openMatch = selectedMatch ?? matches.find(({ isExact }) => isExact);

  function changeQuery(text: string) {
    setQuery(text);
    setSelection(undefined);
  }

  function selectMatch(match: SearchMatch) {
    Keyboard.dismiss();
    setQuery(getMatchLabel(match));
    setSelection({ match, catalogue });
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
          filters={filters}
          onChangeFilters={setFilters}
        />
      ) : (
        <SuggestionList
          key={query}
          catalogue={catalogue}
          matches={matches}
          caption={hasQuery ? undefined : t("explore.search.largestDepartments")}
          onSelect={selectMatch}
        />
      )}
    </>
  );
}
