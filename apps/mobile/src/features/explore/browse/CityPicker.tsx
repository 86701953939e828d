import { useState } from "react";
import { useTranslation } from "react-i18next";

import { CardList } from "@/components/CardList";
import { LinkCard } from "@/components/LinkCard";
import { Toolbar } from "@/components/Screen";
import { SearchField } from "@/components/SearchField";
import type { Catalogue } from "@/features/catalogue/catalogue";
import { joinDetails } from "@/lib/text";

import { NoMatchState } from "../NoMatchState";
import { type City, listCities } from "./cities";
import { useTextFilter } from "../search/use-text-filter";

function getSearchText(city: City): string {
  return city.name;
}

export function CityPicker({
  catalogue,
  onSelect,
}: {
  catalogue: Catalogue;
  onSelect: (city: string) => void;
}) {
  const { t } = useTranslation();
  const [query, setQuery] = useState("");
  const cities = useTextFilter(listCities(catalogue), query, getSearchText);
  return (
    <>
      <Toolbar>
        <SearchField label={t("explore.search.city")} query={query} onChange={setQuery} />
      </Toolbar>
      <CardList
        key={query}
        data={cities}
        ListEmptyComponent={NoMatchState}
        renderItem={({ item }) => (
          <LinkCard
            icon="location"
            accent="pink"
            title={item.name}
            description={joinDetails([
              t("explore.universityCount", { count: item.universities.length }),
              t("explore.programmeCount", { count: item.programmes.length }),
            ])}
            onPress={() => onSelect(item.name)}
          />
        )}
      />
    </>
  );
}
