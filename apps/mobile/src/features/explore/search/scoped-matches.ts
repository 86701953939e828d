import type { Programme } from "@/features/catalogue/types";
import { groupBy, takeSmallest } from "@/lib/arrays";
import { memoizeByObject } from "@/lib/memoize";

import { calculateWeight, findEntries, joinTokens, takeBestEntries, type Token } from "./relevance";
import type { SearchEntry } from "./search-index";

const MAX_SCOPE_COUNT = 5;

/** A department within a scope, which is a university or a city. */
interface ScopedMatch {
  name: string;
  scopeName: string;
  programmes: Programme[];
  relevance: number;
}

const groupByDepartment = memoizeByObject((scope: SearchEntry) =>
  groupBy(scope.programmes, ({ department }) => department),
);

function pairEntries(departmentTokens: Token[], scopeTokens: Token[]): ScopedMatch[] {
  const departments = findEntries(departmentTokens).filter(({ kind }) => kind === "department");
  if (departments.length === 0) return [];
  const scopes = findEntries(scopeTokens).filter(({ kind }) => kind !== "department");
  const departmentPhrase = joinTokens(departmentTokens);
  const scopePhrase = joinTokens(scopeTokens);

  const matches: ScopedMatch[] = [];
  for (const scope of takeBestEntries(scopes, scopePhrase, MAX_SCOPE_COUNT)) {
    const scopeWeight = calculateWeight(scope, scopePhrase);
    const programmesByDepartment = groupByDepartment(scope);
    for (const department of departments) {
      const programmes = programmesByDepartment.get(department.name);
      if (!programmes) continue;
      const relevance =
        scopeWeight * calculateWeight(department, departmentPhrase) * programmes.length;
      matches.push({ name: department.name, scopeName: scope.name, programmes, relevance });
    }
  }
  return matches;
}

/**
 * Splits `tokens` into a department and a scope, in either order. Only the best split counts:
 * "istanbul teknik makine" is not "makine teknikerliği" in İstanbul.
 */
export function findScopedMatches(tokens: Token[], count: number): ScopedMatch[] {
  let bestMatches: ScopedMatch[] = [];
  for (let splitIndex = 1; splitIndex < tokens.length; splitIndex++) {
    const head = tokens.slice(0, splitIndex);
    const tail = tokens.slice(splitIndex);
    const pairs = pairEntries(tail, head).concat(pairEntries(head, tail));
    const matches = takeSmallest(pairs, count, ({ relevance }) => -relevance);
    if ((matches[0]?.relevance ?? 0) > (bestMatches[0]?.relevance ?? 0)) bestMatches = matches;
  }
  return bestMatches;
}
