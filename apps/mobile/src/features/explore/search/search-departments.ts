import { resolveProgrammeCode } from "@/features/candidate/programme-reference";
import type { Catalogue } from "@/features/catalogue/catalogue";
import type { Programme } from "@/features/catalogue/types";
import { takeSmallest } from "@/lib/arrays";
import { joinDetails } from "@/lib/text";

import { findEntries, isWholeName, joinTokens, takeBestEntries, type Token } from "./relevance";
import { findScopedMatches } from "./scoped-matches";
import { getSearchIndex, type SearchEntry } from "./search-index";
import { findQualifier, type Qualifier, removeStopWords } from "./search-query";
import { findPrefixMatches, findTokenMatches, tokenizeText } from "./word-index";

const MAX_MATCH_COUNT = 30;

export interface SearchMatch {
  kind: SearchEntry["kind"] | "programme";
  name: string;
  /** The university, city or qualifiers that narrow the programmes. */
  scopeName?: string;
  programmes: Programme[];
  /** The query is the whole of a name, alias or code. */
  isExact: boolean;
}

function findMatches(tokens: Token[]): SearchMatch[] {
  const phrase = joinTokens(tokens);
  const matches = takeBestEntries(findEntries(tokens), phrase, MAX_MATCH_COUNT).map(
    (entry): SearchMatch => {
      const { kind, name, programmes } = entry;
      return { kind, name, programmes, isExact: isWholeName(entry, phrase) };
    },
  );
  // A query that already names a department is not split: "bilgisayar m" is not about Mersin.
  if (matches.some(({ kind, isExact }) => isExact || kind === "department")) return matches;

  for (const { name, scopeName, programmes } of findScopedMatches(tokens, MAX_MATCH_COUNT)) {
    matches.push({ kind: "department", name, scopeName, programmes, isExact: false });
  }
  return matches.slice(0, MAX_MATCH_COUNT);
}

function applyQualifier(matches: SearchMatch[], qualifier: Qualifier): SearchMatch[] {
  return matches
    .map((match) => ({
      ...match,
      scopeName: joinDetails([match.scopeName, qualifier.name]),
      programmes: match.programmes.filter(qualifier.matches),
    }))
    .filter(({ programmes }) => programmes.length > 0);
}

/** Reads "ingilizce tıp" as the programmes of "tıp" that are taught in English. */
function findQualifiedMatches(catalogue: Catalogue, tokens: Token[]): SearchMatch[] {
  const matches = findMatches(tokens);
  const qualifier = findQualifier(tokens.map(({ text }) => text));
  if (matches.length > 0 || !qualifier) return matches;

  const otherTokens = tokens.filter(({ text }) => !qualifier.wordPattern.test(text));
  if (otherTokens.length > 0) {
    return applyQualifier(findQualifiedMatches(catalogue, otherTokens), qualifier);
  }
  const programmes = catalogue.programmes.filter(qualifier.matches);
  return programmes.length > 0
    ? [{ kind: "programme", name: qualifier.name, programmes, isExact: false }]
    : [];
}

/** Matches for a department, university, city or programme code, or a combination of them. */
export function searchDepartments(catalogue: Catalogue, query: string): SearchMatch[] {
  const words = removeStopWords(tokenizeText(query));
  const programme = resolveProgrammeCode(catalogue, words.join(""));
  if (programme) {
    return [{ kind: "programme", name: programme.name, programmes: [programme], isExact: true }];
  }

  const index = getSearchIndex(catalogue);
  const tokens = words.map((text) => ({
    text,
    // A qualifier is no typo: "burslu" must not find Bursa Uludağ.
    entries: findQualifier([text]) ? findPrefixMatches(index, text) : findTokenMatches(index, text),
  }));
  return findQualifiedMatches(catalogue, tokens);
}

/** The departments with the most programmes, offered before anything is typed. */
export function listLargestDepartments(catalogue: Catalogue): SearchMatch[] {
  return takeSmallest(
    [...catalogue.programmesByDepartment],
    MAX_MATCH_COUNT,
    ([, programmes]) => -programmes.length,
  ).map(([name, programmes]) => ({ kind: "department", name, programmes, isExact: false }));
}
