import { DEFAULT_SORT_ORDERS, listProgrammes } from "./list-programmes";
import { buildCatalogue, buildProgramme, buildProgrammeYear } from "../../../../dev/fixtures";
import { NO_FILTERS } from "../filters/programme-filters";

const catalogue = buildCatalogue();
const programmes = [
  buildProgramme({ name: "new", history: [] }),
  ...[
    ["low", 300, 200_000],
    ["unfilled", 400, null],
    ["high", 500, 9_000],
  ].map(([name, minScore, minRank]) =>
    buildProgramme({ name, history: [buildProgrammeYear({ minScore, minRank })] }),
  ),
];

function listNames(filters, sortOrder) {
  return listProgrammes(catalogue, programmes, filters, sortOrder).map(({ name }) => name);
}

test.each([
  ["minRank", true, ["high", "low", "new", "unfilled"]],
  ["minRank", false, ["low", "high", "new", "unfilled"]],
  ["minScore", true, ["low", "high", "new", "unfilled"]],
  ["minScore", false, ["high", "low", "new", "unfilled"]],
])("sorts by %s with isAscending %p as %j", (column, isAscending, expected) => {
  expect(listNames(NO_FILTERS, { column, isAscending })).toEqual(expected);
});

test("lists only the programmes that match the filters", () => {
  const filters = { ...NO_FILTERS, bestRank: 100_000 };

  expect(listNames(filters, DEFAULT_SORT_ORDERS.minRank)).toEqual(["low"]);
});
