import { useTranslation } from "react-i18next";

import { Grid } from "@/components/Grid";
import { useReferenceData } from "@/features/catalogue/catalogue-store";
import { listStore } from "@/features/lists/list-store";

import { HomeTile } from "./HomeTile";

const TILES = [
  { name: "calculator", icon: "calculator", accent: "blue" },
  { name: "robot", icon: "sparkles", accent: "purple" },
  { name: "department", icon: "search", accent: "teal" },
  { name: "university", icon: "school", accent: "amber" },
  { name: "city", icon: "location", accent: "pink" },
  { name: "lists", icon: "list", accent: "green" },
] as const;

export type TileName = (typeof TILES)[number]["name"];

export function HomeTiles({ onOpen }: { onOpen: (name: TileName) => void }) {
  const { t } = useTranslation();
  const referenceData = useReferenceData();
  const counts: Partial<Record<TileName, number>> = {
    department: referenceData?.departments.length,
    university: referenceData?.universities.length,
    lists: listStore.useRecords().length,
  };
  return (
    <Grid phoneColumnCount={2} tabletColumnCount={3}>
      {TILES.map(({ name, ...style }) => (
        <HomeTile
          key={name}
          {...style}
          title={t(`home.tile.${name}.title`)}
          description={t(`home.tile.${name}.description`, { count: counts[name] ?? 0 })}
          onPress={() => onOpen(name)}
        />
      ))}
    </Grid>
  );
}
