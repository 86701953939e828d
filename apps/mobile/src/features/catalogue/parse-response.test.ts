import { parseCatalogueDocument, parseVersionInfo } from "./parse-response";
import {
  buildCatalogueDocument,
  buildProgramme,
  buildProgrammeYear,
  buildUniversity,
} from "../../../dev/fixtures";

const document = buildCatalogueDocument();

function parseWith(overrides) {
  return parseCatalogueDocument(JSON.stringify({ ...document, ...overrides }));
}

describe("parseVersionInfo", () => {
  it("ignores an unknown field", () => {
    const body = '{"catalogueVersion":"2025.3","dataYear":2025,"notes":"new"}';

    expect(parseVersionInfo(body)).toEqual({ catalogueVersion: "2025.3", dataYear: 2025 });
  });

  it("rejects a version that is not numeric", () => {
    expect(() => parseVersionInfo('{"catalogueVersion":"latest","dataYear":2025}')).toThrow(
      "latest",
    );
  });
});

describe("parseCatalogueDocument", () => {
  it("returns a valid document unchanged", async () => {
    expect(await parseWith({})).toEqual(document);
  });

  it("drops unknown fields at every level", async () => {
    const history = [{ ...buildProgrammeYear(), maxScore: 500 }];
    const programmes = [{ ...buildProgramme(), history, accreditation: "MÜDEK" }];

    const parsed = await parseWith({ programmes, dormitories: [] });

    expect(parsed).toEqual({ ...document, programmes: [buildProgramme()] });
  });

  it("accepts a condition code that has no text", async () => {
    expect((await parseWith({ conditions: [] })).conditions).toEqual([]);
  });

  it.each([
    [{ universityCode: "9999" }, 'university code "9999" is not in the document'],
    [{ department: "Simya" }, 'department "Simya" is not in the document'],
    [{ code: document.programmes[0].code }, 'programme code "101010000" is not unique'],
    [{ scoreType: "SAYISAL" }, 'received "SAYISAL"'],
    [{ history: [buildProgrammeYear({ minRank: 0 })] }, "Expected >=1 but received 0"],
    [{ history: [buildProgrammeYear({ year: 2025 }), buildProgrammeYear()] }, "newest first"],
    [{ forecast: { cutoffRank: 10, logisticScale: 0 } }, "Expected >0 but received 0"],
  ])("rejects a last programme with %j", async (overrides, expectedMessage) => {
    const programmes = [...document.programmes, buildProgramme(overrides)];

    await expect(parseWith({ programmes })).rejects.toThrow(expectedMessage);
  });

  it.each([
    ["no programmes", { programmes: [] }, "Invalid length"],
    ["no subjects", { subjects: [] }, 'subject code "tyt_turkish" is not in the document'],
    [
      "a repeated university",
      { universities: [buildUniversity(), buildUniversity()] },
      'university code "1011" is not unique',
    ],
    [
      "missing coefficients",
      { coefficients: document.coefficients.slice(1) },
      "coefficients has no SAY entry for dataYear 2026",
    ],
    [
      "a missing rank table",
      { rankTables: document.rankTables.slice(1) },
      "rankTables has no SAY entry for dataYear 2026",
    ],
    [
      "an invalid exam date",
      { examConfig: { ...document.examConfig, examDate: "June" } },
      "Invalid timestamp",
    ],
  ])("rejects a document with %s", async (_, overrides, expectedMessage) => {
    await expect(parseWith(overrides)).rejects.toThrow(expectedMessage);
  });

  it("rejects a rank table in which a lower score has a better rank", async () => {
    const points = [
      { score: 500, rank: 200 },
      { score: 400, rank: 100 },
    ];
    const rankTables = [...document.rankTables, { year: 2024, scoreType: "EA", points }];

    await expect(parseWith({ rankTables })).rejects.toThrow(
      "rank table 2024 EA is not strictly monotonic",
    );
  });
});
