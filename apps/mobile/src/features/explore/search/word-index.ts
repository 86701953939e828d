import { distance } from "fastest-levenshtein";

import { appendToGroup, groupBy } from "@/lib/arrays";
import { normalizeSearchText } from "@/lib/turkish-text";

/** Shorter tokens are one edit away from too many words. */
const MIN_TYPO_TOKEN_LENGTH = 4;

interface Posting<Item> {
  word: string;
  items: Item[];
}

export interface WordIndex<Item> {
  postingsByFirstLetter: Map<string, Posting<Item>[]>;
  postingsByLastLetter: Map<string, Posting<Item>[]>;
}

export function tokenizeText(text: string): string[] {
  return normalizeSearchText(text).split(" ").filter(Boolean);
}

/** `getWords` must return normalised words. */
export function buildWordIndex<Item>(
  items: readonly Item[],
  getWords: (item: Item) => string[],
): WordIndex<Item> {
  const itemsByWord = new Map<string, Item[]>();
  for (const item of items) {
    for (const word of getWords(item)) appendToGroup(itemsByWord, word, item);
  }
  const postings = [...itemsByWord].map(([word, wordItems]) => ({ word, items: wordItems }));
  return {
    postingsByFirstLetter: groupBy(postings, ({ word }) => word.charAt(0)),
    postingsByLastLetter: groupBy(postings, ({ word }) => word.slice(-1)),
  };
}

function findByPrefix<Item>(index: WordIndex<Item>, token: string): Posting<Item>[] {
  // A suffix softens a final k: "mühendislik" must find "mühendisliği".
  const softenedToken = token.length >= MIN_TYPO_TOKEN_LENGTH ? token.replace(/k$/, "g") : token;
  const postings = index.postingsByFirstLetter.get(token.charAt(0)) ?? [];
  return postings.filter(({ word }) => word.startsWith(token) || word.startsWith(softenedToken));
}

function listTranspositions(token: string): string[] {
  return Array.from(
    { length: token.length - 1 },
    (_, index) =>
      token.slice(0, index) +
      token.charAt(index + 1) +
      token.charAt(index) +
      token.slice(index + 2),
  );
}

function findSimilarWords<Item>(index: WordIndex<Item>, token: string): Posting<Item>[] {
  if (token.length < MIN_TYPO_TOKEN_LENGTH) return [];
  // One edit leaves the first or the last letter intact.
  const sameStart = index.postingsByFirstLetter.get(token.charAt(0)) ?? [];
  const sameEnd = index.postingsByLastLetter.get(token.slice(-1)) ?? [];
  const isOneEditAway = (text: string) =>
    Math.abs(text.length - token.length) <= 1 && distance(text, token) <= 1;

  // Cities are known by their endings: Antep, Maraş, Urfa.
  const longerWords = sameEnd.filter(({ word }) => word.endsWith(token));
  if (longerWords.length > 0) return longerWords;
  const wholeWords = [...sameStart, ...sameEnd].filter(({ word }) => isOneEditAway(word));
  if (wholeWords.length > 0) return wholeWords;
  const unfinishedWords = sameStart.filter(
    ({ word }) => word.length > token.length && isOneEditAway(word.slice(0, token.length)),
  );
  if (unfinishedWords.length > 0) return unfinishedWords;
  const transpositions = new Set(listTranspositions(token));
  return sameStart.filter(({ word }) => transpositions.has(word.slice(0, token.length)));
}

function collectItems<Item>(postings: Posting<Item>[]): Set<Item> {
  return new Set(postings.flatMap(({ items }) => items));
}

export function findPrefixMatches<Item>(index: WordIndex<Item>, token: string): Set<Item> {
  return collectItems(findByPrefix(index, token));
}

/** The items that have a word starting with `token`, or, if none does, a similar word. */
export function findTokenMatches<Item>(index: WordIndex<Item>, token: string): Set<Item> {
  const prefixMatches = findPrefixMatches(index, token);
  return prefixMatches.size > 0 ? prefixMatches : collectItems(findSimilarWords(index, token));
}

export function intersectSets<Item>([firstSet, ...otherSets]: Set<Item>[]): Item[] {
  return [...(firstSet ?? [])].filter((item) => otherSets.every((set) => set.has(item)));
}
