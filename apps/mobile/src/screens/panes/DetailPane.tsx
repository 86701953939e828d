import { CityPane } from "./CityPane";
import { CityProgrammesPane } from "./CityProgrammesPane";
import type { DetailPaneProps } from "./detail-pane-props";
import { ProgrammePane } from "./ProgrammePane";
import { UniversityPane } from "./UniversityPane";

export function DetailPane({ target, ...props }: DetailPaneProps) {
  switch (target.kind) {
    case "programme":
      return <ProgrammePane target={target} {...props} />;
    case "university":
      return <UniversityPane target={target} {...props} />;
    case "city":
      return <CityPane target={target} {...props} />;
    case "cityProgrammes":
      return <CityProgrammesPane target={target} {...props} />;
  }
}
