import { useTranslation } from "react-i18next";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { TableRow } from "@/components/TableRow";
import type { Catalogue } from "@/features/catalogue/catalogue";
import type { Programme } from "@/features/catalogue/types";
import { MISSING_VALUE, useFormatters } from "@/i18n/formatters";
import { useWindowClass } from "@/theme";

import { HistoryFootnotes } from "../HistoryFootnotes";
import { useProgrammeLabels } from "../use-programme-labels";
import { RankChart } from "./RankChart";

const COLUMN_WEIGHTS = [4, 6, 7.5, 6.5, 5.5];
const COMPACT_COLUMN_WEIGHTS = [4, 6, 8, 4.5, 4.5];

export function HistoryCard({
  catalogue,
  programme,
}: {
  catalogue: Catalogue;
  programme: Programme;
}) {
  const { t } = useTranslation();
  const { isCompact } = useWindowClass();
  const { formatInteger } = useFormatters();
  const { formatMinRank, formatMinScore } = useProgrammeLabels(catalogue);
  const { history, upcomingQuota } = programme;
  const nextYear = catalogue.examConfig.dataYear + 1;

  const columnWeights = isCompact ? COMPACT_COLUMN_WEIGHTS : COLUMN_WEIGHTS;
  const context = isCompact ? "short" : undefined;
  const headers = [
    t("explore.column.year"),
    t("explore.column.minScore"),
    t("explore.column.minRank"),
    t("explore.column.quota", { context }),
    t("explore.column.filled", { context }),
  ];
  const rows = history.map((year) => [
    String(year.year),
    formatMinScore(year),
    formatMinRank(year),
    formatInteger(year.quota),
    formatInteger(year.filled),
  ]);
  if (upcomingQuota !== undefined) {
    rows.unshift([
      String(nextYear),
      MISSING_VALUE,
      MISSING_VALUE,
      formatInteger(upcomingQuota),
      MISSING_VALUE,
    ]);
  }

  return (
    <Card title={t("explore.detail.history")}>
      {history.length === 0 && (
        <AppText color="secondaryText">{t("explore.detail.noHistory")}</AppText>
      )}
      <RankChart programme={programme} nextYear={nextYear} />
      {rows.length > 0 && <TableRow isHeader columnWeights={columnWeights} cells={headers} />}
      {rows.map((cells) => (
        <TableRow key={cells[0]} columnWeights={columnWeights} cells={cells} />
      ))}
      <HistoryFootnotes years={history} />
    </Card>
  );
}
