import { useTranslation } from "react-i18next";

import { LinkCard } from "@/components/LinkCard";
import type { Catalogue } from "@/features/catalogue/catalogue";
import type { University } from "@/features/catalogue/types";
import { joinDetails } from "@/lib/text";

export const UNIVERSITY_KIND_STYLES = {
  state: { icon: "school", accent: "blue" },
  foundation: { icon: "library", accent: "purple" },
  trnc: { icon: "sunny", accent: "amber" },
  abroad: { icon: "earth", accent: "teal" },
} as const;

interface UniversityCardProps {
  catalogue: Catalogue;
  university: University;
  onOpen: (universityCode: string) => void;
}

export function UniversityCard({ catalogue, university, onOpen }: UniversityCardProps) {
  const { t } = useTranslation();
  const { code, name, kind, city } = university;
  const programmeCount = catalogue.programmesByUniversity.get(code)?.length ?? 0;
  return (
    <LinkCard
      {...UNIVERSITY_KIND_STYLES[kind]}
      title={name}
      description={joinDetails([
        city,
        t(`catalogue.universityKind.${kind}`),
        t("explore.programmeCount", { count: programmeCount }),
      ])}
      onPress={() => onOpen(code)}
    />
  );
}
