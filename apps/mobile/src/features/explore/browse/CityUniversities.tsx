import { useTranslation } from "react-i18next";

import { CardList } from "@/components/CardList";
import { LinkCard } from "@/components/LinkCard";
import { Column } from "@/components/Stack";
import type { Catalogue } from "@/features/catalogue/catalogue";

import { ListCaption } from "../ListCaption";
import { getCity, listBranchProgrammes } from "./cities";
import { UniversityCard } from "./UniversityCard";

interface CityUniversitiesProps {
  catalogue: Catalogue;
  cityName: string;
  onOpenUniversity: (universityCode: string) => void;
  onOpenProgrammes: (options: { isBranchOnly: boolean }) => void;
}

export function CityUniversities({
  catalogue,
  cityName,
  onOpenUniversity,
  onOpenProgrammes,
}: CityUniversitiesProps) {
  const { t } = useTranslation();
  const city = getCity(catalogue, cityName);
  const branchProgrammeCount = listBranchProgrammes(catalogue, city).length;
  return (
    <CardList
      data={city.universities}
      ListHeaderComponent={
        <Column gap="md">
          <LinkCard
            icon="book"
            accent="teal"
            title={t("explore.city.allProgrammes")}
            description={t("explore.programmeCount", { count: city.programmes.length })}
            onPress={() => onOpenProgrammes({ isBranchOnly: false })}
          />
          {branchProgrammeCount > 0 && (
            <LinkCard
              icon="git-branch"
              accent="pink"
              title={t("explore.city.branchProgrammes")}
              description={t("explore.programmeCount", { count: branchProgrammeCount })}
              onPress={() => onOpenProgrammes({ isBranchOnly: true })}
            />
          )}
          <ListCaption text={t("explore.universityCount", { count: city.universities.length })} />
        </Column>
      }
      renderItem={({ item }) => (
        <UniversityCard catalogue={catalogue} university={item} onOpen={onOpenUniversity} />
      )}
    />
  );
}
