import { getLatestYear, getUniversity } from "./catalogue";
import { buildCatalogue, buildProgramme, buildProgrammeYear } from "../../../dev/fixtures";

const mathematics = buildProgramme({ code: "101100001" });
const law = buildProgramme({ code: "101100002", department: "Hukuk", scoreType: "EA" });
const renumbered = buildProgramme({
  code: "108400003",
  universityCode: "1084",
  previousCode: "108400009",
});
const catalogue = buildCatalogue({ programmes: [mathematics, law, renumbered] });

describe("indexCatalogue", () => {
  it.each([
    ["programmesByCode", "101100002", law],
    ["programmesByPreviousCode", "108400009", renumbered],
    ["programmesByDepartment", "Matematik", [mathematics, renumbered]],
    ["programmesByUniversity", "1011", [mathematics, law]],
    ["programmesByScoreType", "EA", [law]],
  ])("indexes %s under %s", (indexName, key, expected) => {
    expect(catalogue[indexName].get(key)).toEqual(expected);
  });

  it("counts the programmes", () => {
    expect(catalogue.programmeCount).toBe(3);
  });
});

describe("getUniversity", () => {
  it("returns the programme's university", () => {
    expect(getUniversity(catalogue, renumbered).name).toBe("Orta Doğu Teknik Üniversitesi");
  });
});

describe("getLatestYear", () => {
  it("returns the newest year", () => {
    const history = [buildProgrammeYear({ year: 2026 }), buildProgrammeYear({ year: 2025 })];

    expect(getLatestYear(buildProgramme({ history })).year).toBe(2026);
  });

  it("returns undefined for a new programme", () => {
    expect(getLatestYear(buildProgramme({ history: [] }))).toBeUndefined();
  });
});
