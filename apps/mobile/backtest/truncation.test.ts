import { mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { writeTruncatedCatalogue } from "./truncation";

const HISTORY_HEADER = "programme_code,year,min_score,min_rank,quota,filled,is_rank_estimated";
const INPUT_FILES = {
  "exam_config.csv": ["catalogue_version,data_year", "2026.1,2026"],
  "coefficients.csv": ["year,score_type", "2024,SAY", "2025,SAY"],
  "score_distribution.csv": ["year,score_type", "2024,SAY", "2025,SAY"],
  "universities.csv": ["code,name", "1034,Ege Üniversitesi"],
  "programmes.csv": ["code,name", '1,"Radyo, Televizyon"', "2,Fizik", "3,Kimya"],
  "programme_history.csv": [
    HISTORY_HEADER,
    "1,2024,400.5,9000,60,60,false",
    "1,2025,410.5,8000,50,50,true",
    "1,2026,420.5,7000,40,40,false",
    "2,2025,300.5,90000,20,20,false",
    "3,2023,305.5,85000,10,10,false",
    "3,2026,310.5,80000,10,10,false",
  ],
};
const WITHOUT_QUOTAS = { targetYear: 2025, hasUpcomingQuotas: false };
const WITH_QUOTAS = { targetYear: 2025, hasUpcomingQuotas: true };

describe("writeTruncatedCatalogue", () => {
  let inputDirectory;
  let outputDirectory;

  function readOutputLines(fileName) {
    return readFileSync(join(outputDirectory, fileName), "utf8").trim().split("\n");
  }

  beforeEach(() => {
    inputDirectory = mkdtempSync(join(tmpdir(), "siram-input-"));
    outputDirectory = mkdtempSync(join(tmpdir(), "siram-output-"));
    for (const [fileName, lines] of Object.entries(INPUT_FILES)) {
      writeFileSync(join(inputDirectory, fileName), lines.join("\n"));
    }
  });

  afterEach(() => {
    rmSync(inputDirectory, { recursive: true });
    rmSync(outputDirectory, { recursive: true });
  });

  it("removes the history of the target year and later years", () => {
    writeTruncatedCatalogue(inputDirectory, outputDirectory, WITHOUT_QUOTAS);

    expect(readOutputLines("programme_history.csv")).toEqual([
      HISTORY_HEADER,
      "1,2024,400.5,9000,60,60,false",
    ]);
  });

  it("keeps only the quota of the target year when upcoming quotas are known", () => {
    writeTruncatedCatalogue(inputDirectory, outputDirectory, WITH_QUOTAS);

    expect(readOutputLines("programme_history.csv")).toEqual([
      HISTORY_HEADER,
      "1,2024,400.5,9000,60,60,false",
      "1,2025,,,50,,",
      "2,2025,,,20,,",
    ]);
  });

  it.each([
    { scenario: WITHOUT_QUOTAS, expected: ["code,name", '1,"Radyo, Televizyon"'] },
    { scenario: WITH_QUOTAS, expected: ["code,name", '1,"Radyo, Televizyon"', "2,Fizik"] },
  ])("keeps only the programmes offered in $scenario", ({ scenario, expected }) => {
    writeTruncatedCatalogue(inputDirectory, outputDirectory, scenario);

    expect(readOutputLines("programmes.csv")).toEqual(expected);
  });

  it("sets data_year to the year before the target year", () => {
    writeTruncatedCatalogue(inputDirectory, outputDirectory, WITH_QUOTAS);

    expect(readOutputLines("exam_config.csv")[1]).toBe("2026.1,2024");
  });

  it.each(["coefficients.csv", "score_distribution.csv"])(
    "removes the target year from %s",
    (fileName) => {
      writeTruncatedCatalogue(inputDirectory, outputDirectory, WITH_QUOTAS);

      expect(readOutputLines(fileName)).toEqual(["year,score_type", "2024,SAY"]);
    },
  );

  it("copies files without a year unchanged", () => {
    writeTruncatedCatalogue(inputDirectory, outputDirectory, WITH_QUOTAS);

    expect(readOutputLines("universities.csv")).toEqual(["code,name", "1034,Ege Üniversitesi"]);
  });

  it("rejects a file with another delimiter", () => {
    writeFileSync(join(inputDirectory, "coefficients.csv"), "year;score_type\n2025;SAY");

    expect(() => writeTruncatedCatalogue(inputDirectory, outputDirectory, WITH_QUOTAS)).toThrow(
      'coefficients.csv: expected comma-separated rows with a column "year"',
    );
  });
});
