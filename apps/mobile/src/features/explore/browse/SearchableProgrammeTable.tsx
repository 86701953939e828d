import { type ReactNode, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import { Toolbar } from "@/components/Screen";
import { SearchField } from "@/components/SearchField";
import { useCandidateRanks } from "@/features/candidate/candidate-store";
import type { Department } from "@/features/catalogue/types";

import { NO_FILTERS } from "../filters/programme-filters";
import { listDepartmentNames } from "../search/search-index";
import { useTextFilter } from "../search/use-text-filter";
import { ProgrammeTable, type ProgrammeTableProps } from "../table/ProgrammeTable";

function getSearchText(department: Department): string {
  return listDepartmentNames(department).join(" ");
}

interface SearchableProgrammeTableProps extends Pick<
  ProgrammeTableProps,
  "catalogue" | "programmes" | "rowTitle"
> {
  onOpenProgramme: (programmeCode: string) => void;
  /** Shown above the search field. */
  children?: ReactNode;
}

/** A university's or city's programmes, searchable by department. */
export function SearchableProgrammeTable({
  programmes,
  onOpenProgramme,
  children,
  ...tableProps
}: SearchableProgrammeTableProps) {
  const { t } = useTranslation();
  const ranks = useCandidateRanks();
  const [query, setQuery] = useState("");
  const [filters, setFilters] = useState(NO_FILTERS);
  const departments = useTextFilter(tableProps.catalogue.departments, query, getSearchText);
  const matchingProgrammes = useMemo(() => {
    const departmentNames = new Set(departments.map(({ name }) => name));
    return programmes.filter(({ department }) => departmentNames.has(department));
  }, [departments, programmes]);
  return (
    <>
      <Toolbar>
        {children}
        <SearchField label={t("explore.search.programme")} query={query} onChange={setQuery} />
      </Toolbar>
      <ProgrammeTable
        key={query}
        filters={filters}
        onChangeFilters={setFilters}
        {...tableProps}
        programmes={matchingProgrammes}
        rowOptions={{ ranks, onOpenProgramme }}
      />
    </>
  );
}
