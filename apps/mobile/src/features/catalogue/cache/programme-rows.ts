import type { Programme, ProgrammeYear } from "../types";

/** Fields that take few distinct combinations, so a programme stores one index for all of them. */
type Attributes = Pick<
  Programme,
  | "scoreType"
  | "tuition"
  | "educationType"
  | "language"
  | "durationYears"
  | "minRankRequirement"
  | "restrictions"
  | "conditionCodes"
>;

type YearLabel = Pick<ProgrammeYear, "year" | "isRankEstimated">;

/** `minScore`, `minRank`, `quota` and `filled` of each history year in turn. */
type HistoryValues = (number | null)[];

const VALUES_PER_YEAR = 4;

/** Each value that repeats between programmes, stored once. */
export interface Dictionaries {
  texts: string[];
  attributes: Attributes[];
  yearLabels: YearLabel[][];
}

export type ProgrammeRow = [
  code: string,
  universityCodeIndex: number,
  nameIndex: number,
  departmentIndex: number,
  cityIndex: number,
  facultyIndex: number | null,
  attributesIndex: number,
  yearLabelsIndex: number,
  historyValuesJson: string,
  upcomingQuota: number | null,
  cutoffRank: number | null,
  logisticScale: number | null,
  previousCode?: string,
];

/** The returned function gives the index of a value in `values`, appending it when it is new. */
function createInterner<Value>(values: Value[]): (value: Value) => number {
  const indexesByJson = new Map<string, number>();
  return (value) => {
    const json = JSON.stringify(value);
    let index = indexesByJson.get(json);
    if (index === undefined) {
      index = values.push(value) - 1;
      indexesByJson.set(json, index);
    }
    return index;
  };
}

/** `dictionaries` grows with each call of `encodeProgramme`. */
export function createProgrammeEncoder() {
  const dictionaries: Dictionaries = { texts: [], attributes: [], yearLabels: [] };
  const internText = createInterner(dictionaries.texts);
  const internAttributes = createInterner(dictionaries.attributes);
  const internYearLabels = createInterner(dictionaries.yearLabels);

  function encodeProgramme({
    code,
    universityCode,
    name,
    department,
    city,
    faculty,
    history,
    upcomingQuota,
    forecast,
    previousCode,
    ...attributes
  }: Programme): ProgrammeRow {
    const row: ProgrammeRow = [
      code,
      internText(universityCode),
      internText(name),
      internText(department),
      internText(city),
      faculty === null ? null : internText(faculty),
      internAttributes(attributes),
      internYearLabels(history.map(({ year, isRankEstimated }) => ({ year, isRankEstimated }))),
      JSON.stringify(
        history.flatMap((year) => [year.minScore, year.minRank, year.quota, year.filled]),
      ),
      upcomingQuota ?? null,
      forecast?.cutoffRank ?? null,
      forecast?.logisticScale ?? null,
    ];
    if (previousCode !== undefined) row.push(previousCode);
    return row;
  }

  return { dictionaries, encodeProgramme };
}

function getEntry<Value>(values: Value[], index: number): Value {
  const value = values[index];
  if (value === undefined) throw new Error(`dictionary has no entry at index ${index}`);
  return value;
}

function decodeHistory(yearLabels: YearLabel[], valuesJson: string): ProgrammeYear[] {
  const values: HistoryValues = JSON.parse(valuesJson);
  return yearLabels.map(({ year, isRankEstimated }, index) => {
    const offset = index * VALUES_PER_YEAR;
    return {
      year,
      isRankEstimated,
      minScore: values[offset] ?? null,
      minRank: values[offset + 1] ?? null,
      quota: values[offset + 2] ?? null,
      filled: values[offset + 3] ?? null,
    } satisfies Record<keyof ProgrammeYear, unknown>;
  });
}

export function decodeProgramme(row: ProgrammeRow, dictionaries: Dictionaries): Programme {
  const [
    code,
    universityCodeIndex,
    nameIndex,
    departmentIndex,
    cityIndex,
    facultyIndex,
    attributesIndex,
    yearLabelsIndex,
    historyValuesJson,
    upcomingQuota,
    cutoffRank,
    logisticScale,
    previousCode,
  ] = row;
  const { texts } = dictionaries;
  const attributes = getEntry(dictionaries.attributes, attributesIndex);
  const yearLabels = getEntry(dictionaries.yearLabels, yearLabelsIndex);
  let history: ProgrammeYear[] | undefined;
  // One literal gives every programme the same hidden class, which a spread would not.
  // `satisfies` fails the build when the API gains an optional field that is not restored here.
  return {
    code,
    universityCode: getEntry(texts, universityCodeIndex),
    name: getEntry(texts, nameIndex),
    department: getEntry(texts, departmentIndex),
    city: getEntry(texts, cityIndex),
    faculty: facultyIndex === null ? null : getEntry(texts, facultyIndex),
    scoreType: attributes.scoreType,
    tuition: attributes.tuition,
    educationType: attributes.educationType,
    language: attributes.language,
    durationYears: attributes.durationYears,
    minRankRequirement: attributes.minRankRequirement,
    restrictions: attributes.restrictions,
    conditionCodes: attributes.conditionCodes,
    // Histories are a third of the decoding work and a search needs none, so they are lazy.
    get history() {
      return (history ??= decodeHistory(yearLabels, historyValuesJson));
    },
    upcomingQuota: upcomingQuota ?? undefined,
    forecast:
      cutoffRank === null || logisticScale === null ? undefined : { cutoffRank, logisticScale },
    previousCode,
  } satisfies Record<keyof Programme, unknown>;
}
