import * as v from "valibot";

import { programmeReferenceSchema } from "@/features/candidate/programme-reference";
import { candidateRanksSchema } from "@/features/candidate/ranks";
import { scoreTypeSchema } from "@/features/catalogue/schemas";
import { collapseWhitespace } from "@/lib/text";

export const MAX_ENTRY_COUNT = 24;
export const MAX_NAME_LENGTH = 40;
export const STRATEGIES = ["balanced", "safe", "riskfree"] as const;

const entrySchema = v.object({
  ...programmeReferenceSchema.entries,
  /** From 1, and always the entry's index plus one. */
  position: v.number(),
  /** The user has typed this code into AİS at this position. */
  isChecked: v.boolean(),
});

export const preferenceListSchema = v.object({
  id: v.string(),
  name: v.string(),
  createdAt: v.pipe(v.string(), v.isoTimestamp()),
  updatedAt: v.pipe(v.string(), v.isoTimestamp()),
  strategy: v.nullable(v.picklist(STRATEGIES)),
  sourceScoreType: v.nullable(scoreTypeSchema),
  sourceRank: v.nullable(v.number()),
  /** The list's own ranks. A score type without one follows the candidate's rank in use. */
  ranks: candidateRanksSchema,
  entries: v.array(entrySchema),
});

export type Strategy = (typeof STRATEGIES)[number];
export type ListEntry = v.InferOutput<typeof entrySchema>;
export type PreferenceList = v.InferOutput<typeof preferenceListSchema>;

/** Returns null unless `text` has 1 to 40 characters once its spacing is tidied. */
export function parseListName(text: string): string | null {
  const name = collapseWhitespace(text);
  return name !== "" && [...name].length <= MAX_NAME_LENGTH ? name : null;
}
