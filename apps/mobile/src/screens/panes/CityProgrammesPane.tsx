import { useMemo } from "react";

import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { getCity, listBranchProgrammes } from "@/features/explore/browse/cities";
import { SearchableProgrammeTable } from "@/features/explore/browse/SearchableProgrammeTable";

import type { DetailPaneProps } from "./detail-pane-props";

export function CityProgrammesPane({
  catalogue,
  target,
  onOpen,
  onBack,
}: DetailPaneProps<"cityProgrammes">) {
  const programmes = useMemo(() => {
    const city = getCity(catalogue, target.city);
    return target.isBranchOnly ? listBranchProgrammes(catalogue, city) : city.programmes;
  }, [catalogue, target]);
  return (
    <Screen header={<ScreenHeader title={target.city} onBack={onBack} />}>
      <SearchableProgrammeTable
        catalogue={catalogue}
        programmes={programmes}
        rowTitle="both"
        onOpenProgramme={(programmeCode) => onOpen({ kind: "programme", programmeCode })}
      />
    </Screen>
  );
}
