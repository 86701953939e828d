import { getCity, listBranchProgrammes, listCities } from "./cities";
import {
  buildCatalogue,
  buildProgramme,
  buildUniversity,
  SPECIAL_PROGRAMMES,
} from "../../../../dev/fixtures";

const catalogue = buildCatalogue();

test("lists university and campus cities in Turkish alphabetical order", () => {
  const universities = [buildUniversity({ city: "Denizli" })];
  const programmes = ["Çorum", "İzmir", "Iğdır"].map((city) => buildProgramme({ city }));

  const cities = listCities(buildCatalogue({ universities, programmes }));

  expect(cities.map(({ name }) => name)).toEqual(["Çorum", "Denizli", "Iğdır", "İzmir"]);
});

test("a city has only the universities that are based in it", () => {
  expect(getCity(catalogue, "İzmir").universities).toMatchObject([
    { name: "Ege Üniversitesi" },
    { name: "Yaşar Üniversitesi" },
  ]);
});

test("lists the programmes that other cities' universities teach in a city", () => {
  expect(listBranchProgrammes(catalogue, getCity(catalogue, "İzmir"))).toEqual([
    SPECIAL_PROGRAMMES.otherCityCampus,
  ]);
});
