import { type ReactNode, useMemo } from "react";
import { useTranslation } from "react-i18next";

import { Grid } from "@/components/Grid";
import { Column } from "@/components/Stack";
import type { Catalogue } from "@/features/catalogue/catalogue";
import {
  EDUCATION_TYPES,
  RESTRICTIONS,
  TUITIONS,
  UNIVERSITY_KINDS,
} from "@/features/catalogue/types";
import { useLanguage } from "@/i18n";

import { ChipFilter } from "./ChipFilter";
import { listFilterOptions } from "./filter-options";
import { OptionPicker } from "./OptionPicker";
import type { ProgrammeFilters } from "./programme-filters";

const PICKERS = [
  { name: "departments", icon: "book", accent: "teal" },
  { name: "cities", icon: "location", accent: "pink" },
  { name: "languages", icon: "language", accent: "purple" },
] as const;

function invertRestrictions(restrictions: ProgrammeFilters["hiddenRestrictions"]) {
  return RESTRICTIONS.filter((restriction) => !restrictions.includes(restriction));
}

export interface FilterFormProps {
  catalogue: Catalogue;
  filters: ProgrammeFilters;
  onChange: (filters: ProgrammeFilters) => void;
}

/** The filters that Explore and the robot share. `children` are further filters. */
export function FilterForm({
  catalogue,
  filters,
  onChange,
  children,
}: FilterFormProps & { children?: ReactNode }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const options = useMemo(() => listFilterOptions(catalogue, language), [catalogue, language]);
  return (
    <Grid>
      <Column gap="md">
        {PICKERS.map(({ name, ...style }) => (
          <OptionPicker
            key={name}
            {...style}
            title={t(`explore.filters.name.${name}`)}
            options={options[name]}
            selection={filters[name]}
            onChange={(selection) => onChange({ ...filters, [name]: selection })}
          />
        ))}
        <ChipFilter
          title={t("explore.filters.name.universityKinds")}
          options={UNIVERSITY_KINDS}
          selection={filters.universityKinds}
          getLabel={(kind) => t(`catalogue.universityKind.${kind}`)}
          onChange={(universityKinds) => onChange({ ...filters, universityKinds })}
        />
        <ChipFilter
          title={t("explore.filters.name.tuitions")}
          options={TUITIONS}
          selection={filters.tuitions}
          getLabel={(tuition) => t(`catalogue.tuition.${tuition}`)}
          onChange={(tuitions) => onChange({ ...filters, tuitions })}
        />
      </Column>
      <Column gap="md">
        {children}
        <ChipFilter
          title={t("explore.filters.name.educationTypes")}
          options={EDUCATION_TYPES}
          selection={filters.educationTypes}
          getLabel={(type) => t(`catalogue.educationType.${type}`)}
          onChange={(educationTypes) => onChange({ ...filters, educationTypes })}
        />
        <ChipFilter
          title={t("explore.filters.shownRestrictions")}
          options={RESTRICTIONS}
          selection={invertRestrictions(filters.hiddenRestrictions)}
          getLabel={(restriction) => t(`catalogue.restriction.${restriction}`)}
          onChange={(shown) =>
            onChange({ ...filters, hiddenRestrictions: invertRestrictions(shown) })
          }
        />
      </Column>
    </Grid>
  );
}
