import { type DocumentHeader, type Programme, type RankTable, SCORE_TYPES } from "./types";

function assertKnown(field: string, value: string, knownValues: ReadonlySet<string>): void {
  if (!knownValues.has(value)) throw new Error(`${field} "${value}" is not in the document`);
}

function addUnique(field: string, value: string, seenValues: Set<string>): void {
  if (seenValues.has(value)) throw new Error(`${field} "${value}" is not unique`);
  seenValues.add(value);
}

function collectUnique(field: string, values: string[]): Set<string> {
  const seenValues = new Set<string>();
  for (const value of values) addUnique(field, value, seenValues);
  return seenValues;
}

function isSorted<Item>(items: Item[], isBefore: (left: Item, right: Item) => boolean): boolean {
  return items.every((item, index) => {
    const nextItem = items[index + 1];
    return nextItem === undefined || isBefore(item, nextItem);
  });
}

function assertMonotonic({ year, scoreType, points }: RankTable): void {
  if (!isSorted(points, (left, right) => left.score > right.score && left.rank < right.rank)) {
    throw new Error(`rank table ${year} ${scoreType} is not strictly monotonic`);
  }
}

function assertDataYearCovered(header: DocumentHeader, field: "coefficients" | "rankTables"): void {
  const { dataYear } = header.examConfig;
  for (const scoreType of SCORE_TYPES) {
    if (!header[field].some((entry) => entry.year === dataYear && entry.scoreType === scoreType)) {
      throw new Error(`${field} has no ${scoreType} entry for dataYear ${dataYear}`);
    }
  }
}

/** Throws unless the calculator can compute a score and a rank of every score type. */
export function validateScoringData(header: DocumentHeader): void {
  assertDataYearCovered(header, "coefficients");
  assertDataYearCovered(header, "rankTables");
  header.rankTables.forEach(assertMonotonic);
  const subjectCodes = collectUnique(
    "subject code",
    header.subjects.map(({ code }) => code),
  );
  for (const { weights } of header.coefficients) {
    for (const code of Object.keys(weights)) assertKnown("subject code", code, subjectCodes);
  }
}

/** The returned function throws on a repeated code, a broken reference or an unordered history. */
export function createProgrammeValidator(header: DocumentHeader): (programme: Programme) => void {
  const universityCodes = collectUnique(
    "university code",
    header.universities.map(({ code }) => code),
  );
  const departmentNames = collectUnique(
    "department",
    header.departments.map(({ name }) => name),
  );
  const programmeCodes = new Set<string>();

  return ({ code, universityCode, department, history }) => {
    addUnique("programme code", code, programmeCodes);
    assertKnown("university code", universityCode, universityCodes);
    assertKnown("department", department, departmentNames);
    if (!isSorted(history, (left, right) => left.year > right.year)) {
      throw new Error(`history of programme "${code}" is not ordered newest first`);
    }
  };
}
