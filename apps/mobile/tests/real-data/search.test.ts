import { indexCatalogue } from "@/features/catalogue/catalogue";
import { listCities } from "@/features/explore/browse/cities";
import { searchDepartments } from "@/features/explore/search/search-departments";
import { joinDetails } from "@/lib/text";

import { loadRealDocument } from "./export-catalogue";

let catalogue;

beforeAll(async () => {
  catalogue = indexCatalogue(await loadRealDocument());
});

function searchLabels(query) {
  return searchDepartments(catalogue, query).map(({ name, scopeName }) =>
    joinDetails([name, scopeName]),
  );
}

test.each([
  ["tıp", "Tıp"],
  ["mühendis", "Bilgisayar Mühendisliği"],
  ["mühendislik", "Bilgisayar Mühendisliği"],
  ["bilg müh", "Bilgisayar Mühendisliği"],
  ["Law", "Hukuk"],
  ["computer engineering", "Bilgisayar Mühendisliği"],
  ["pdr", "Rehberlik ve Psikolojik Danışmanlık"],
  ["ybs", "Yönetim Bilişim Sistemleri"],
  ["paramedik", "İlk ve Acil Yardım"],
  ["hu", "Hukuk"],
  ["psikolji", "Psikoloji"],
  ["bilgisyar mühendisligi", "Bilgisayar Mühendisliği"],
  ["hukuk fakültesi", "Hukuk"],
  ["psikoloji taban puanları", "Psikoloji"],
  ["elektrik ve elektronik mühendisliği", "Elektrik-Elektronik Mühendisliği"],
  ["okulöncesi", "Okul Öncesi Öğretmenliği"],
  ["odtü", "Orta Doğu Teknik Üniversitesi"],
  ["gazi", "Gazi Üniversitesi"],
  ["istanbul", "İstanbul"],
  ["urfa", "Şanlıurfa"],
  ["odtü makine", "Makine Mühendisliği · Orta Doğu Teknik Üniversitesi"],
  ["itü bilgisayar", "Bilgisayar Mühendisliği · İstanbul Teknik Üniversitesi"],
  ["istanbul teknik makine", "Makine Mühendisliği · İstanbul Teknik Üniversitesi"],
  ["istanbul üniversitesi tıp", "Tıp · İstanbul Üniversitesi"],
  ["hacetepe tıp", "Tıp · Hacettepe Üniversitesi"],
  ["koç tıp", "Tıp · Koç Üniversitesi"],
  ["9 eylül hukuk", "Hukuk · Dokuz Eylül Üniversitesi"],
  ["ankara hukuk", "Hukuk · Ankara"],
  ["psikoloji izmir", "Psikoloji · İzmir"],
  ["ingilizce tıp", "Tıp · İngilizce"],
  ["burslu hukuk", "Hukuk · Burslu"],
  ["burslu ingilizce öğretmenliği", "İngilizce Öğretmenliği · Burslu"],
  ["aöf", "Açıköğretim"],
])("query %p finds %p first", (query, expected) => {
  expect(searchLabels(query)[0]).toBe(expected);
});

test.each([
  ["İSTANBUL", "istanbul"],
  ["ıstanbul", "istanbul"],
  ["zekâ", "zeka"],
])("query %p has the same matches as %p", (query, plainQuery) => {
  const labels = searchLabels(query);

  expect(labels).not.toEqual([]);
  expect(labels).toEqual(searchLabels(plainQuery));
});

test("does not match tıp inside Katip Çelebi", () => {
  expect(searchLabels("tıp")).not.toContain("İzmir Katip Çelebi Üniversitesi");
});

test("finds a programme by its code", () => {
  expect(searchDepartments(catalogue, "103110442")).toMatchObject([
    { programmes: [{ code: "103110442" }] },
  ]);
});

test("finds a university's small engineering departments too", () => {
  expect(searchLabels("odtü mühendislik")).toContain(
    "Maden Mühendisliği · Orta Doğu Teknik Üniversitesi",
  );
});

test("finds every department, university and city by its whole name", () => {
  const names = [
    ...catalogue.programmesByDepartment.keys(),
    ...catalogue.universities.map(({ name }) => name),
    ...new Set(catalogue.programmes.map(({ city }) => city)),
  ];

  const missedNames = names.filter(
    (name) =>
      !searchDepartments(catalogue, name).some((match) => match.isExact && match.name === name),
  );

  expect(missedNames).toEqual([]);
});

test("lists cities in Turkish alphabetical order", () => {
  const expected = ["Çorum", "Denizli", "Iğdır", "İzmir"];

  const names = listCities(catalogue).map(({ name }) => name);

  expect(names.filter((name) => expected.includes(name))).toEqual(expected);
});
