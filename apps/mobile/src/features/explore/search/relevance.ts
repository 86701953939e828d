import { takeSmallest } from "@/lib/arrays";

import type { SearchEntry } from "./search-index";
import { intersectSets } from "./word-index";

// A match's relevance is its programme count times the weights that apply to it.
const WHOLE_NAME_WEIGHT = 1_000_000;
const NAME_PREFIX_WEIGHT = 20;
const DEPARTMENT_WEIGHT = 10;

/** Two letters are usually an unfinished word: "hu" is more often "hukuk" than the alias "HÜ". */
const MIN_WHOLE_NAME_LENGTH = 3;

/** A word of the query, and the entries that match it. */
export interface Token {
  text: string;
  entries: Set<SearchEntry>;
}

export function joinTokens(tokens: Token[]): string {
  return tokens.map(({ text }) => text).join(" ");
}

export function findEntries(tokens: Token[]): SearchEntry[] {
  return intersectSets(tokens.map(({ entries }) => entries));
}

export function isWholeName({ phrases }: SearchEntry, phrase: string): boolean {
  return phrase.length >= MIN_WHOLE_NAME_LENGTH && phrases.includes(phrase);
}

export function calculateWeight(entry: SearchEntry, phrase: string): number {
  return (
    (isWholeName(entry, phrase) ? WHOLE_NAME_WEIGHT : 1) *
    (entry.phrases[0]?.startsWith(phrase) ? NAME_PREFIX_WEIGHT : 1) *
    (entry.kind === "department" ? DEPARTMENT_WEIGHT : 1)
  );
}

export function takeBestEntries(entries: SearchEntry[], phrase: string, count: number) {
  return takeSmallest(
    entries,
    count,
    (entry) => -calculateWeight(entry, phrase) * entry.programmes.length,
  );
}
