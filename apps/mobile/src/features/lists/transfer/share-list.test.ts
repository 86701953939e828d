import { planImport } from "./import-plan";
import { extractProgrammeCodes } from "./programme-codes";
import { formatSharedText } from "./share-list";
import { buildCatalogue, buildProgramme } from "../../../../dev/fixtures";
import { buildList } from "../../../../tests/support/user-data";

const catalogue = buildCatalogue();
const list = buildList({ programmes: [buildProgramme()] });

test.each(["Test list", "1. 101190000 Ankara Üniversitesi – Matematik", "Data year: 2026"])(
  "the shared text has the line %p",
  (line) => {
    expect(formatSharedText(list, catalogue.examConfig).split("\n")).toContain(line);
  },
);

test.each([true, false])("the sample label follows isSample %p", (isSample) => {
  const text = formatSharedText(list, { ...catalogue.examConfig, isSample });

  expect(text.includes("Sample data")).toBe(isSample);
});

test("states no data year without a catalogue", () => {
  expect(formatSharedText(list, undefined)).not.toContain("Data year");
});

test.each(["Tercihlerim", "108410080"])(
  "sharing and importing a list named %p gives the same codes in the same order",
  (name) => {
    const programmes = catalogue.programmes.slice(0, 24).reverse();
    const text = formatSharedText(buildList({ name, programmes }), catalogue.examConfig);

    const { entries } = planImport(extractProgrammeCodes(text), catalogue);

    expect(entries).toMatchObject(programmes.map(({ code }) => ({ programmeCode: code })));
  },
);
