import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";

import { parse } from "csv-parse/sync";
import { stringify } from "csv-stringify/sync";

type Row = Record<string, string | undefined>;

/** A point in time before the results of `targetYear`. */
export interface Scenario {
  targetYear: number;
  hasUpcomingQuotas: boolean;
}

/** Replaces the rows of a CSV file, keeping its header, and returns the new rows. */
function rewriteRows(
  path: string,
  requiredColumn: string,
  transform: (rows: Row[]) => Row[],
): Row[] {
  const rows = parse<Row>(readFileSync(path), { columns: true, bom: true });
  const columns = Object.keys(rows[0] ?? {});
  if (!columns.includes(requiredColumn)) {
    throw new Error(`${path}: expected comma-separated rows with a column "${requiredColumn}"`);
  }
  const newRows = transform(rows);
  writeFileSync(path, stringify(newRows, { header: true, columns }));
  return newRows;
}

function collectProgrammeCodes(history: Row[]): Set<string | undefined> {
  return new Set(history.map((row) => row.programme_code));
}

function truncateHistory(history: Row[], { targetYear, hasUpcomingQuotas }: Scenario): Row[] {
  // The newest year with quotas decides which programmes a catalogue offers.
  const newestYear = hasUpcomingQuotas ? targetYear : targetYear - 1;
  const offeredCodes = collectProgrammeCodes(
    history.filter((row) => Number(row.year) === newestYear),
  );
  return history
    .filter((row) => offeredCodes.has(row.programme_code) && Number(row.year) <= newestYear)
    .map((row) =>
      Number(row.year) === targetYear
        ? { programme_code: row.programme_code, year: row.year, quota: row.quota }
        : row,
    );
}

/** Writes the catalogue of `inputDirectory` as it stood in `scenario`. */
export function writeTruncatedCatalogue(
  inputDirectory: string,
  outputDirectory: string,
  scenario: Scenario,
): void {
  const getOutputPath = (fileName: string) => join(outputDirectory, fileName);
  const dataYear = scenario.targetYear - 1;

  // copyFileSync would preserve a read-only file mode.
  for (const fileName of readdirSync(inputDirectory).filter((name) => name.endsWith(".csv"))) {
    writeFileSync(getOutputPath(fileName), readFileSync(join(inputDirectory, fileName)));
  }
  rewriteRows(getOutputPath("exam_config.csv"), "data_year", (rows) =>
    rows.map((row) => ({ ...row, data_year: String(dataYear) })),
  );
  for (const fileName of ["coefficients.csv", "score_distribution.csv"]) {
    rewriteRows(getOutputPath(fileName), "year", (rows) =>
      rows.filter((row) => Number(row.year) <= dataYear),
    );
  }
  const history = rewriteRows(getOutputPath("programme_history.csv"), "year", (rows) =>
    truncateHistory(rows, scenario),
  );
  const offeredCodes = collectProgrammeCodes(history);
  rewriteRows(getOutputPath("programmes.csv"), "code", (rows) =>
    rows.filter((row) => offeredCodes.has(row.code)),
  );
}
