import { useMemo, useState } from "react";

import { assessProgramme } from "@/features/admission/assessment";
import { calculationStore } from "@/features/calculator/calculation-store";
import { officialRanksStore } from "@/features/candidate/candidate-store";
import { createProgrammeReference } from "@/features/candidate/programme-reference";
import type { CandidateRanks } from "@/features/candidate/ranks";
import type { Catalogue } from "@/features/catalogue/catalogue";
import type { Programme, ScoreType } from "@/features/catalogue/types";
import { DEFAULT_SORT_ORDERS, sortProgrammes } from "@/features/explore/table/list-programmes";
import { reportAdditionError } from "@/features/lists/list-commands";
import type { ListContent } from "@/features/lists/list-store";
import { MAX_ENTRY_COUNT, type Strategy } from "@/features/lists/preference-list";

import { getChosenRanks, listRankSources, type RankChoice } from "./rank-choice";
import { DEFAULT_ROBOT_FILTERS } from "./robot-filters";
import { isSuggestible, STRATEGY_RULES } from "./strategies";

/** The calculation and score type that the robot opens with. */
export interface RobotPreset {
  calculationId: string;
  scoreType: ScoreType;
}

export function useRobotForm(catalogue: Catalogue, preset: RobotPreset | undefined) {
  const officialRanks = officialRanksStore.useValue();
  const calculations = calculationStore.useRecords();
  const sources = useMemo(
    () => listRankSources(officialRanks, calculations),
    [officialRanks, calculations],
  );
  const [choice, setChoice] = useState<RankChoice>(() => {
    const source = sources.find(({ id }) => id === preset?.calculationId) ?? sources[0];
    return { source, scoreType: preset?.scoreType ?? source?.scoreTypes[0] ?? "SAY", rankText: "" };
  });
  const [strategy, setStrategy] = useState<Strategy>("balanced");
  const [filters, setFilters] = useState(DEFAULT_ROBOT_FILTERS);
  const [selectedCodes, setSelectedCodes] = useState<string[]>([]);

  const { scoreType } = choice;
  const chosenRank = getChosenRanks(choice)[scoreType];
  const rank = chosenRank?.rank;
  // The other types of a list follow the candidate's own ranks.
  const ranks: CandidateRanks = chosenRank ? { [scoreType]: chosenRank } : {};
  const query = useMemo(
    () => (rank === undefined ? null : { scoreType, rank, strategy, filters }),
    [scoreType, rank, strategy, filters],
  );

  // The selection outlives a change of filters, but must always fit the rank and the strategy.
  const selection = selectedCodes
    .flatMap((code) => catalogue.programmesByCode.get(code) ?? [])
    .filter(
      (programme) =>
        programme.scoreType === scoreType &&
        isSuggestible(assessProgramme(programme, rank), STRATEGY_RULES[strategy]),
    );

  function setSelection(programmes: Programme[]) {
    if (programmes.length > MAX_ENTRY_COUNT) reportAdditionError("listFull");
    else setSelectedCodes(programmes.map(({ code }) => code));
  }

  const listContent: ListContent = {
    strategy,
    sourceScoreType: scoreType,
    ranks,
    entries: sortProgrammes(selection, DEFAULT_SORT_ORDERS.minRank).map((programme) =>
      createProgrammeReference(catalogue, programme),
    ),
  };

  return {
    sources,
    choice,
    setChoice,
    strategy,
    setStrategy,
    filters,
    setFilters,
    selection,
    setSelection,
    ranks,
    query,
    listContent,
  };
}
