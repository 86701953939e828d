import { planImport } from "./import-plan";
import { buildCatalogue } from "../../../../dev/fixtures";

const catalogue = buildCatalogue();

test("saves the programme and university names with a code", () => {
  expect(planImport(["101110051"], catalogue).entries).toEqual([
    { programmeCode: "101110051", programmeName: "Hukuk", universityName: "Ankara Üniversitesi" },
  ]);
});

test("names unknown and duplicate codes", () => {
  expect(planImport(["101110051", "999999999", "101110051"], catalogue)).toMatchObject({
    entries: [{ programmeCode: "101110051" }],
    skippedCodes: { unknown: ["999999999"], duplicate: ["101110051"], surplus: [] },
  });
});

test("names the codes after the 24th valid one as surplus", () => {
  const codes = catalogue.programmes.slice(0, 25).map(({ code }) => code);

  const { entries, skippedCodes } = planImport(["999999999", codes[0], ...codes], catalogue);

  expect(entries).toHaveLength(24);
  expect(skippedCodes.surplus).toEqual([codes[24]]);
});

test("accepts the previous code of a renumbered programme", () => {
  expect(planImport(["101180005"], catalogue).entries).toMatchObject([
    { programmeCode: "101180005", programmeName: "Matematik (Rusça)" },
  ]);
});
