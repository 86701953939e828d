import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { CityUniversities } from "@/features/explore/browse/CityUniversities";

import type { DetailPaneProps } from "./detail-pane-props";

export function CityPane({ catalogue, target: { city }, onOpen, onBack }: DetailPaneProps<"city">) {
  return (
    <Screen header={<ScreenHeader title={city} onBack={onBack} />}>
      <CityUniversities
        catalogue={catalogue}
        cityName={city}
        onOpenUniversity={(universityCode) => onOpen({ kind: "university", universityCode })}
        onOpenProgrammes={({ isBranchOnly }) =>
          onOpen({ kind: "cityProgrammes", city, isBranchOnly })
        }
      />
    </Screen>
  );
}
