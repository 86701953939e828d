import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { CardList } from "@/components/CardList";
import { Chip, ChipScroller } from "@/components/Chip";
import { PageModal } from "@/components/PageModal";
import { Toolbar } from "@/components/Screen";
import { SearchField } from "@/components/SearchField";
import type { Catalogue } from "@/features/catalogue/catalogue";
import { type University, UNIVERSITY_KINDS, type UniversityKind } from "@/features/catalogue/types";
import { toggleItem } from "@/lib/arrays";

import { ListCaption } from "../ListCaption";
import { NoMatchState } from "../NoMatchState";
import { CityPicker } from "./CityPicker";
import { UniversityCard } from "./UniversityCard";
import { listUniversityNames } from "../search/search-index";
import { useTextFilter } from "../search/use-text-filter";

function getSearchText(university: University): string {
  return listUniversityNames(university).join(" ");
}

interface UniversityListProps {
  catalogue: Catalogue;
  onOpenUniversity: (universityCode: string) => void;
}

export function UniversityList({ catalogue, onOpenUniversity }: UniversityListProps) {
  const { t } = useTranslation();
  const [query, setQuery] = useState("");
  const [kinds, setKinds] = useState<UniversityKind[]>([]);
  const [city, setCity] = useState<string>();
  const [isPickingCity, setIsPickingCity] = useState(false);
  const universities = useTextFilter(catalogue.universities, query, getSearchText)
    .filter((university) => kinds.length === 0 || kinds.includes(university.kind))
    .filter((university) => city === undefined || university.city === city);

  function selectCity(name: string | undefined) {
    setCity(name);
    setIsPickingCity(false);
  }

  return (
    <>
      <Toolbar>
        <SearchField label={t("explore.search.university")} query={query} onChange={setQuery} />
        <ChipScroller>
          <Button
            variant={city ? "primary" : "secondary"}
            size="small"
            icon="location"
            label={city ?? t("explore.city.all")}
            onPress={() => setIsPickingCity(true)}
          />
          {UNIVERSITY_KINDS.map((kind) => (
            <Chip
              key={kind}
              role="checkbox"
              label={t(`catalogue.universityKind.${kind}`)}
              isSelected={kinds.includes(kind)}
              onPress={() => setKinds(toggleItem(kinds, kind))}
            />
          ))}
        </ChipScroller>
      </Toolbar>
      <CardList
        key={query}
        data={universities}
        ListHeaderComponent={
          <ListCaption text={t("explore.universityCount", { count: universities.length })} />
        }
        ListEmptyComponent={NoMatchState}
        renderItem={({ item }) => (
          <UniversityCard catalogue={catalogue} university={item} onOpen={onOpenUniversity} />
        )}
      />
      {isPickingCity && (
        <PageModal
          title={t("explore.mode.city")}
          onClose={() => setIsPickingCity(false)}
          footer={
            <Button
              fill
              variant="secondary"
              label={t("explore.city.all")}
              onPress={() => selectCity(undefined)}
            />
          }
        >
          <CityPicker catalogue={catalogue} onSelect={selectCity} />
        </PageModal>
      )}
    </>
  );
}
