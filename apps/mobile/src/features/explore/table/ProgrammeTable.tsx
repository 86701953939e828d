import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { Column, Row } from "@/components/Stack";
import { VirtualList } from "@/components/VirtualList";
import type { Catalogue } from "@/features/catalogue/catalogue";
import { SampleNotice } from "@/features/catalogue/CatalogueNotices";
import type { Programme } from "@/features/catalogue/types";

import { FilterModal } from "../filters/FilterModal";
import {
  countChangedFilters,
  NO_FILTERS,
  type ProgrammeFilters,
} from "../filters/programme-filters";
import { NoMatchState } from "../NoMatchState";
import { DEFAULT_SORT_ORDERS, listProgrammes, type SortOrder } from "./list-programmes";
import { ProgrammeTableRow, type RowOptions, type RowTitle } from "./ProgrammeTableRow";
import { RankBasis } from "./RankBasis";
import { SortHeader } from "./SortHeader";

export interface ProgrammeTableProps {
  catalogue: Catalogue;
  programmes: Programme[];
  rowTitle: RowTitle;
  rowOptions: RowOptions;
  filters: ProgrammeFilters;
  onChangeFilters: (filters: ProgrammeFilters) => void;
}

export function ProgrammeTable({
  catalogue,
  programmes,
  rowTitle,
  rowOptions,
  filters,
  onChangeFilters,
}: ProgrammeTableProps) {
  const { t } = useTranslation();
  const [sortOrder, setSortOrder] = useState<SortOrder>(DEFAULT_SORT_ORDERS.minRank);
  const [isFiltering, setIsFiltering] = useState(false);
  const rows = useMemo(
    () => listProgrammes(catalogue, programmes, filters, sortOrder),
    [catalogue, programmes, filters, sortOrder],
  );
  const filterCount = countChangedFilters(filters, NO_FILTERS);

  const header = (
    <Column gap="sm">
      <SampleNotice />
      <Row spread>
        <Button
          variant={filterCount > 0 ? "primary" : "secondary"}
          size="small"
          icon="options"
          label={t("explore.filters.open", { count: filterCount })}
          onPress={() => setIsFiltering(true)}
        />
        <AppText variant="badge" color="secondaryText">
          {t("explore.programmeCount", { count: rows.length })}
        </AppText>
      </Row>
      <RankBasis programmes={rows} ranks={rowOptions.ranks} />
      {rows.length > 0 && (
        <SortHeader
          title={t("explore.table.title", { year: catalogue.examConfig.dataYear })}
          sortOrder={sortOrder}
          onChange={setSortOrder}
        />
      )}
    </Column>
  );

  const filteredOutState = (
    <EmptyState
      title={t("explore.filters.emptyTitle")}
      message={t("explore.filters.emptyMessage")}
      action={{ label: t("explore.filters.clearAll"), onPress: () => onChangeFilters(NO_FILTERS) }}
    />
  );

  return (
    <>
      <VirtualList
        data={rows}
        extraData={rowOptions}
        ListHeaderComponent={header}
        ListEmptyComponent={programmes.length > 0 ? filteredOutState : NoMatchState}
        renderItem={({ item, index }) => (
          <ProgrammeTableRow
            {...rowOptions}
            catalogue={catalogue}
            programme={item}
            rowTitle={rowTitle}
            isLast={index === rows.length - 1}
          />
        )}
      />
      {isFiltering && (
        <FilterModal
          catalogue={catalogue}
          filters={filters}
          matchCount={rows.length}
          onChange={onChangeFilters}
          onClose={() => setIsFiltering(false)}
        />
      )}
    </>
  );
}
