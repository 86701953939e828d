import { joinDetails } from "@/lib/text";

import { listLargestDepartments, searchDepartments } from "./search-departments";
import { buildCatalogue, buildProgramme, buildUniversity } from "../../../../dev/fixtures";

const defaultCatalogue = buildCatalogue();

function searchLabels(query, catalogue = defaultCatalogue) {
  return searchDepartments(catalogue, query).map(({ name, scopeName }) =>
    joinDetails([name, scopeName]),
  );
}

/** Universities that teach Matematik, each with one programme more than the one before. */
function buildUniversityCatalogue(names) {
  const universities = names.map((name) => buildUniversity({ code: name, name }));
  const programmes = names.flatMap((name, index) =>
    Array.from({ length: index + 1 }, () => buildProgramme({ universityCode: name })),
  );
  return buildCatalogue({ universities, programmes });
}

test.each([
  ["a whole name", "tıp", "Tıp"],
  ["upper case", "İSTANBUL", "İstanbul"],
  ["a dotless i", "ıstanbul", "İstanbul"],
  ["a missing circumflex", "zeka", "Yapay Zekâ Mühendisliği"],
  ["word prefixes", "bilg müh", "Bilgisayar Mühendisliği"],
  ["a softened final k", "makine mühendislik", "Makine Mühendisliği"],
  ["an English name", "Law", "Hukuk"],
  ["a department alias", "pdr", "Rehberlik ve Psikolojik Danışmanlık"],
  ["a university alias", "odtü", "Orta Doğu Teknik Üniversitesi"],
  ["two words typed as one", "ortadoğu", "Orta Doğu Teknik Üniversitesi"],
  ["the end of a city name", "mağusa", "Gazimağusa"],
  ["a missing letter", "psikolji", "Psikoloji"],
  ["a wrong first letter", "jukuk", "Hukuk"],
  ["swapped letters", "hkuuk", "Hukuk"],
  ["a typo in an unfinished word", "hemşur", "Hemşirelik"],
  ["stop words", "hukuk fakültesi taban puanları", "Hukuk"],
  ["an unfinished stop word", "rehberlik v", "Rehberlik ve Psikolojik Danışmanlık"],
  ["a programme code", "101190002", "Matematik (Fransızca)"],
  ["a previous programme code", "101180005", "Matematik (Rusça)"],
  ["a university first", "odtü makine", "Makine Mühendisliği · Orta Doğu Teknik Üniversitesi"],
  ["a city last", "hukuk ankara", "Hukuk · Ankara"],
  ["a city with a suffix", "Ankara'da hukuk", "Hukuk · Ankara"],
  ["a university named after its city", "ankara üni hukuk", "Hukuk · Ankara Üniversitesi"],
  ["a language", "ingilizce tıp", "Tıp · İngilizce"],
  ["a language within a name", "ingilizce öğretmenliği", "İngilizce Öğretmenliği"],
  ["a scope and a qualifier", "koç tıp burslu", "Tıp · Koç Üniversitesi · Burslu"],
  ["a qualifier alone", "açıköğretim", "Açıköğretim"],
])("matches %s: %p finds %p first", (_title, query, expected) => {
  expect(searchLabels(query)[0]).toBe(expected);
});

test.each(["", " ", "(.*", "qwertyuiop", "999999999", "tıp almanca"])(
  "query %p has no match",
  (query) => {
    expect(searchLabels(query)).toEqual([]);
  },
);

test.each([
  ["odtü makine", ["108410080", "108410081"]],
  ["odtü makine ingilizce", ["108410080"]],
  ["koç tıp burslu", ["203910130"]],
])("query %p narrows the programmes to %j", (query, expectedCodes) => {
  const [{ programmes }] = searchDepartments(defaultCatalogue, query);

  expect(programmes.map(({ code }) => code)).toEqual(expectedCodes);
});

test.each([
  ["hukuk", true],
  ["pdr", true],
  ["101190002", true],
  ["huku", false],
])("isExact of query %p is %p", (query, expected) => {
  expect(searchDepartments(defaultCatalogue, query)[0].isExact).toBe(expected);
});

test("does not match tıp inside Katip", () => {
  const catalogue = buildUniversityCatalogue(["İzmir Katip Çelebi Üniversitesi"]);

  expect(searchLabels("tıp", catalogue)).toEqual([]);
});

test("prefers a university's short name to a larger university that starts with it", () => {
  const catalogue = buildUniversityCatalogue(["Gazi Üniversitesi", "Gaziantep Üniversitesi"]);

  expect(searchLabels("gazi matematik", catalogue)).toEqual([
    "Matematik · Gazi Üniversitesi",
    "Matematik · Gaziantep Üniversitesi",
  ]);
});

test("reads a two-letter alias as an unfinished word first", () => {
  const catalogue = buildCatalogue({
    universities: [buildUniversity({ name: "Hacettepe Üniversitesi", aliases: ["HÜ"] })],
    programmes: [buildProgramme({ department: "Hukuk" })],
  });

  expect(searchLabels("hu", catalogue)).toEqual(["Hukuk", "Hacettepe Üniversitesi"]);
});

test("leaves out a department that has no programme", () => {
  expect(searchLabels("hukuk", buildCatalogue({ programmes: [buildProgramme()] }))).toEqual([]);
});

test("offers the largest department first before anything is typed", () => {
  expect(listLargestDepartments(defaultCatalogue)[0].name).toBe("Matematik");
});
