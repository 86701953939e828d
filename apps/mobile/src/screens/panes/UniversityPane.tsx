import { useTranslation } from "react-i18next";

import { Badge } from "@/components/Badge";
import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { Row } from "@/components/Stack";
import { SearchableProgrammeTable } from "@/features/explore/browse/SearchableProgrammeTable";
import { UNIVERSITY_KIND_STYLES } from "@/features/explore/browse/UniversityCard";

import type { DetailPaneProps } from "./detail-pane-props";
import { DiscontinuedPane } from "./DiscontinuedPane";

export function UniversityPane({
  catalogue,
  target,
  onOpen,
  onBack,
}: DetailPaneProps<"university">) {
  const { t } = useTranslation();
  const university = catalogue.universitiesByCode.get(target.universityCode);
  if (!university) return <DiscontinuedPane onBack={onBack} />;
  const { code, name, kind, city } = university;
  return (
    <Screen header={<ScreenHeader title={name} onBack={onBack} />}>
      <SearchableProgrammeTable
        catalogue={catalogue}
        programmes={catalogue.programmesByUniversity.get(code) ?? []}
        rowTitle="programme"
        onOpenProgramme={(programmeCode) => onOpen({ kind: "programme", programmeCode })}
      >
        <Row wrap>
          <Badge {...UNIVERSITY_KIND_STYLES[kind]} label={t(`catalogue.universityKind.${kind}`)} />
          <Badge icon="location" accent="pink" label={city} />
        </Row>
      </SearchableProgrammeTable>
    </Screen>
  );
}
