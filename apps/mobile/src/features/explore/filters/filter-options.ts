import type { Catalogue } from "@/features/catalogue/catalogue";
import type { Language } from "@/i18n";
import { translateLanguageName } from "@/i18n/language-names";
import { groupBy } from "@/lib/arrays";

import { listCities } from "../browse/cities";
import { listDepartmentNames } from "../search/search-index";

export interface FilterOption {
  value: string;
  label: string;
  description?: string;
  searchText: string;
}

function listLanguageOptions(catalogue: Catalogue, appLanguage: Language): FilterOption[] {
  return [...groupBy(catalogue.programmes, (programme) => programme.language)]
    .sort(([, left], [, right]) => right.length - left.length)
    .flatMap(([value]) => {
      if (value === undefined) return [];
      const label = translateLanguageName(value, appLanguage);
      return [{ value, label, searchText: `${value} ${label}` }];
    });
}

/** The options of the filters that have too many for chips. */
export function listFilterOptions(catalogue: Catalogue, appLanguage: Language) {
  return {
    departments: catalogue.departments.map((department) => ({
      value: department.name,
      label: department.name,
      description: appLanguage === "en" ? department.englishName : undefined,
      searchText: listDepartmentNames(department).join(" "),
    })),
    cities: listCities(catalogue).map(({ name }) => ({
      value: name,
      label: name,
      searchText: name,
    })),
    languages: listLanguageOptions(catalogue, appLanguage),
  };
}
