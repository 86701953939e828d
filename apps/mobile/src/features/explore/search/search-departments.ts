import { resolveProgrammeCode } from "@/features/candidate/programme-reference";
import type { Catalogue } from "@/features/catalogue/catalogue";
import type { Programme } from "@/features/catalogue/types";
import { takeSmallest } from "@/lib/arrays";

import { getSearchIndex, type SearchEntry } from "./search-index";
import { findTokenMatches, intersectSets, tokenizeText } from "./word-index";

const MAX_MATCH_COUNT = 30;
/** How many of the best departments, and of the best universities and cities, are paired. */
const MAX_PAIRED_ENTRY_COUNT = 5;

export interface SearchMatch {
  kind: SearchEntry["kind"] | "programme";
  name: string;
  /** The university or city that narrows a department. */
  scopeName?: string;
  programmes: Programme[];
  /** The query is the whole of a name, alias or code. */
  isExact: boolean;
}

/** Whole names come first, then departments, then names that start with `phrase`, then size. */
function rankEntries(entries: SearchEntry[], phrase: string, count: number): SearchEntry[] {
  return takeSmallest(entries, count, ({ kind, phrases, programmes }) => {
    const exactnessPenalty = phrases.includes(phrase) ? 0 : 8;
    const kindPenalty = kind === "department" ? 0 : 4;
    const prefixPenalty = phrases[0]?.startsWith(phrase) ? 0 : 2;
    return exactnessPenalty + kindPenalty + prefixPenalty + 1 / programmes.length;
  });
}

interface Token {
  text: string;
  entries: Set<SearchEntry>;
}

function joinTokens(tokens: Token[]): string {
  return tokens.map(({ text }) => text).join(" ");
}

function findEntries(tokens: Token[]): SearchEntry[] {
  return intersectSets(tokens.map(({ entries }) => entries));
}

function isInScope(programme: Programme, scope: SearchEntry): boolean {
  return scope.kind === "city"
    ? programme.city === scope.name
    : programme.universityCode === scope.programmes[0]?.universityCode;
}

/** Reads a query such as "odtü makine" as a department in a university or city. */
function findScopedMatches(departmentTokens: Token[], scopeTokens: Token[]): SearchMatch[] {
  const scopes = findEntries(scopeTokens).filter(({ kind }) => kind !== "department");
  if (scopes.length === 0) return [];
  const departments = findEntries(departmentTokens).filter(({ kind }) => kind === "department");
  const bestScopes = rankEntries(scopes, joinTokens(scopeTokens), MAX_PAIRED_ENTRY_COUNT);
  return rankEntries(departments, joinTokens(departmentTokens), MAX_PAIRED_ENTRY_COUNT)
    .flatMap(({ kind, name, programmes }) =>
      bestScopes.map((scope) => ({
        kind,
        name,
        scopeName: scope.name,
        programmes: programmes.filter((programme) => isInScope(programme, scope)),
        isExact: false,
      })),
    )
    .filter(({ programmes }) => programmes.length > 0);
}

/** Matches for a department, university, city, programme code, or a department with either place. */
export function searchDepartments(catalogue: Catalogue, query: string): SearchMatch[] {
  const words = tokenizeText(query);
  const programme = resolveProgrammeCode(catalogue, words.join(""));
  if (programme)
    return [{ kind: "programme", name: programme.name, programmes: [programme], isExact: true }];

  const index = getSearchIndex(catalogue);
  const tokens = words.map((text) => ({ text, entries: findTokenMatches(index, text) }));
  const phrase = joinTokens(tokens);
  const matches: SearchMatch[] = rankEntries(findEntries(tokens), phrase, MAX_MATCH_COUNT).map(
    ({ phrases, ...entry }) => ({ ...entry, isExact: phrases.includes(phrase) }),
  );

  // A query that already names a department is not split: "bilgisayar m" is not about Mersin.
  if (matches.some(({ kind, isExact }) => isExact || kind === "department")) return matches;
  for (let splitIndex = 1; splitIndex < tokens.length; splitIndex++) {
    const head = tokens.slice(0, splitIndex);
    const tail = tokens.slice(splitIndex);
    matches.push(...findScopedMatches(tail, head), ...findScopedMatches(head, tail));
  }
  return matches.slice(0, MAX_MATCH_COUNT);
}

/** The departments with the most programmes, offered before anything is typed. */
export function listLargestDepartments(catalogue: Catalogue): SearchMatch[] {
  return takeSmallest(
    [...catalogue.programmesByDepartment],
    MAX_MATCH_COUNT,
    ([, programmes]) => -programmes.length,
  ).map(([name, programmes]) => ({ kind: "department", name, programmes, isExact: false }));
}
