import { useMemo } from "react";
import * as v from "valibot";

import { calculationStore } from "@/features/calculator/calculation-store";
import { createValueStore } from "@/lib/user-data/persisted-stores";

import { programmeReferenceSchema } from "./programme-reference";
import { type CandidateRanks, candidateRanksSchema, getEstimatedRanks } from "./ranks";

export const officialRanksStore = createValueStore("official-ranks", candidateRanksSchema, {});

export const targetStore = createValueStore(
  "target-programme",
  v.nullable(programmeReferenceSchema),
  null,
);

/** The rank in use for each score type: the official one, or else the latest estimate. */
export function useCandidateRanks(): CandidateRanks {
  const calculations = calculationStore.useRecords();
  const officialRanks = officialRanksStore.useValue();
  return useMemo(
    () => ({ ...getEstimatedRanks(calculations), ...officialRanks }),
    [calculations, officialRanks],
  );
}
