import * as fc from "fast-check";

import { buildCatalogueDocument, buildProgramme } from "../../../../dev/fixtures";
import { AndroidStorage } from "../../../../tests/support/android-storage";
import { indexCatalogue } from "../catalogue";
import { EDUCATION_TYPES, RESTRICTIONS, SCORE_TYPES, TUITIONS } from "../types";
import { loadCatalogueCache, saveCatalogueCache } from "./catalogue-cache";

const text = fc.oneof(fc.string({ unit: "binary" }), fc.constantFrom("", "Tıp", "__proto__"));
const code = fc.stringMatching(/^\d{9}$/);
const rank = fc.integer({ min: 1, max: 3_000_000 });
const decimal = fc.double({ min: 0, max: 560, noNaN: true });

const requiredYearFields = {
  year: fc.integer({ min: 2020, max: 2030 }),
  minScore: fc.option(decimal),
  minRank: fc.option(rank),
  quota: fc.option(fc.nat()),
  filled: fc.option(fc.nat()),
};

function createRecordArbitrary(requiredFields, optionalFields) {
  return fc.record(
    { ...requiredFields, ...optionalFields },
    { requiredKeys: Object.keys(requiredFields) },
  );
}

const programme = createRecordArbitrary(
  {
    code,
    universityCode: text,
    name: text,
    faculty: fc.option(text),
    department: text,
    city: text,
    scoreType: fc.constantFrom(...SCORE_TYPES),
    tuition: fc.constantFrom(null, ...TUITIONS),
    educationType: fc.constantFrom(...EDUCATION_TYPES),
    history: fc.array(
      createRecordArbitrary(requiredYearFields, { isRankEstimated: fc.boolean() }),
      { maxLength: 4 },
    ),
  },
  {
    language: text,
    durationYears: fc.nat(6),
    minRankRequirement: rank,
    restrictions: fc.subarray([...RESTRICTIONS]),
    conditionCodes: fc.array(text),
    previousCode: code,
    upcomingQuota: fc.nat(3),
    forecast: fc.record({ cutoffRank: rank, logisticScale: decimal }),
  },
);

async function saveAndLoad(document) {
  const storage = new AndroidStorage();
  await saveCatalogueCache(storage, document, "2027-01-10T09:00:00.000Z");
  return loadCatalogueCache(storage);
}

it("round-trips a whole document", async () => {
  const document = buildCatalogueDocument();

  expect(await saveAndLoad(document)).toEqual(indexCatalogue(document));
});

it("round-trips arbitrary programmes", async () => {
  const property = fc.asyncProperty(fc.array(programme), async (programmes) => {
    const catalogue = await saveAndLoad(buildCatalogueDocument({ programmes }));

    expect(catalogue.programmes).toEqual(programmes);
  });

  await fc.assert(property, { seed: 2026 });
});

it("keeps the order of programmes that span several sections", async () => {
  const programmes = Array.from({ length: 1_001 }, (_, index) =>
    buildProgramme({ code: String(100_000_000 + index) }),
  );

  const catalogue = await saveAndLoad(buildCatalogueDocument({ programmes }));

  expect(catalogue.programmes).toEqual(programmes);
});

it("round-trips a text that exceeds Android's limit for one value", async () => {
  const conditions = [{ code: "1", text: "ş".repeat(1_500_000) }];

  const catalogue = await saveAndLoad(buildCatalogueDocument({ conditions }));

  expect(catalogue.conditionTextsByCode.get("1")).toBe(conditions[0].text);
});
