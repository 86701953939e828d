import { Grid } from "@/components/Grid";
import { ScrollBody } from "@/components/Screen";
import { Column, Row } from "@/components/Stack";
import { ChanceCard } from "@/features/admission/ChanceCard";
import type { CandidateRanks } from "@/features/candidate/ranks";
import { TargetButton } from "@/features/candidate/TargetButton";
import type { Catalogue } from "@/features/catalogue/catalogue";
import { SampleNotice } from "@/features/catalogue/CatalogueNotices";
import type { Programme } from "@/features/catalogue/types";

import { ConditionsCard } from "./ConditionsCard";
import { HistoryCard } from "./HistoryCard";
import { ProgrammeHeading } from "./ProgrammeHeading";
import { CompareButton } from "../comparison/CompareButton";

interface ProgrammeDetailProps {
  catalogue: Catalogue;
  programme: Programme;
  ranks: CandidateRanks;
  onOpenUniversity: () => void;
  onOpenComparison: () => void;
}

export function ProgrammeDetail({
  catalogue,
  programme,
  ranks,
  onOpenUniversity,
  onOpenComparison,
}: ProgrammeDetailProps) {
  return (
    <ScrollBody>
      <SampleNotice />
      <ProgrammeHeading
        catalogue={catalogue}
        programme={programme}
        onOpenUniversity={onOpenUniversity}
      />
      <Grid>
        <Column gap="md">
          <ChanceCard programme={programme} ranks={ranks} />
          <HistoryCard catalogue={catalogue} programme={programme} />
        </Column>
        <Column gap="md">
          <ConditionsCard catalogue={catalogue} programme={programme} />
          <Row wrap>
            <TargetButton catalogue={catalogue} programme={programme} />
            <CompareButton
              catalogue={catalogue}
              programme={programme}
              onOpenComparison={onOpenComparison}
            />
          </Row>
        </Column>
      </Grid>
    </ScrollBody>
  );
}
