import type { ReactNode } from "react";

import { Grid } from "@/components/Grid";
import { Column } from "@/components/Stack";
import { useReferenceData } from "@/features/catalogue/catalogue-store";
import type { ScoreType } from "@/features/catalogue/types";

import type { Calculation } from "../calculation";
import { NetsCard } from "../NetsCard";
import { getScoringModel, listScoringModels } from "../scoring";
import { NetGainsCard } from "./NetGainsCard";
import { OtherYearsCard } from "./OtherYearsCard";
import { RankBanner } from "./RankBanner";
import { ScoresCard } from "./ScoresCard";

interface ResultsDetailProps {
  calculation: Calculation;
  scoreType: ScoreType;
  /** Shown below the scores. */
  children: ReactNode;
}

/** The saved figures need no catalogue; the cards that do appear once it is ready. */
export function ResultsDetail({ calculation, scoreType, children }: ResultsDetailProps) {
  const referenceData = useReferenceData();
  const canRescore = referenceData !== null && !calculation.ineligibilityReason[scoreType];
  return (
    <Grid>
      <Column gap="md">
        <RankBanner calculation={calculation} scoreType={scoreType} />
        <ScoresCard calculation={calculation} />
        {children}
        {canRescore && (
          <OtherYearsCard
            calculation={calculation}
            models={listScoringModels(referenceData, scoreType)}
          />
        )}
      </Column>
      <Column gap="md">
        {referenceData && (
          <NetsCard subjects={referenceData.subjects} answers={calculation.answers} />
        )}
        {canRescore && (
          <NetGainsCard
            calculation={calculation}
            model={getScoringModel(referenceData, scoreType)}
          />
        )}
      </Column>
    </Grid>
  );
}
