import { type Catalogue, getUniversity } from "@/features/catalogue/catalogue";
import type { Programme, University } from "@/features/catalogue/types";
import { memoizeByObject } from "@/lib/memoize";
import { compareTurkish } from "@/lib/turkish-text";

import { groupProgrammesByCity } from "../search/search-index";

export interface City {
  name: string;
  /** The universities based in the city. */
  universities: University[];
  /** The programmes taught in the city, by any university. */
  programmes: Programme[];
}

export function getCity(catalogue: Catalogue, name: string): City {
  return {
    name,
    universities: catalogue.universities.filter(({ city }) => city === name),
    programmes: groupProgrammesByCity(catalogue).get(name) ?? [],
  };
}

export const listCities = memoizeByObject((catalogue: Catalogue): City[] => {
  const universityCities = catalogue.universities.map(({ city }) => city);
  const names = new Set([...universityCities, ...groupProgrammesByCity(catalogue).keys()]);
  return [...names].sort(compareTurkish).map((name) => getCity(catalogue, name));
});

/** The programmes that universities based elsewhere teach in `city`. */
export function listBranchProgrammes(catalogue: Catalogue, city: City): Programme[] {
  return city.programmes.filter(
    (programme) => getUniversity(catalogue, programme).city !== city.name,
  );
}
