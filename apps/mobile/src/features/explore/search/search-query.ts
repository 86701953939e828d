import type { Programme } from "@/features/catalogue/types";

/** Words typed around a name: "hukuk fakültesi", "tıp taban puanları", "İzmir'de". */
const STOP_WORD_PATTERN =
  /^(ve$|and$|of$|[dt][ae](ki)?$|fak|facult|bolum|depart|tab|pua|siralam|kontenj)/;

/** A variant of a department, named as in programme names: "Tıp (İngilizce) (Burslu)". */
export interface Qualifier {
  name: string;
  wordPattern: RegExp;
  matches: (programme: Programme) => boolean;
}

function createLanguageQualifier(name: string, wordPattern: RegExp): Qualifier {
  return { name, wordPattern, matches: ({ language }) => language === name };
}

// Languages come last, because they also occur in names: "burslu ingilizce öğretmenliği".
const QUALIFIERS: Qualifier[] = [
  {
    name: "Burslu",
    wordPattern: /^(bursl|scholar)/,
    matches: ({ tuition }) => tuition === "scholarship",
  },
  { name: "Ücretli", wordPattern: /^ucretl/, matches: ({ tuition }) => tuition === "full" },
  {
    name: "Açıköğretim",
    wordPattern: /^(aciko|aof)/,
    matches: ({ educationType }) => educationType === "open",
  },
  createLanguageQualifier("İngilizce", /^(ing|english)/),
  createLanguageQualifier("Almanca", /^(almanc|german)/),
  createLanguageQualifier("Fransızca", /^(fransizc|french)/),
];

export function findQualifier(words: string[]): Qualifier | undefined {
  return QUALIFIERS.find(({ wordPattern }) => words.some((word) => wordPattern.test(word)));
}

/** Keeps `words` whole when all of them are stop words: "ve" is the start of "veteriner". */
export function removeStopWords(words: string[]): string[] {
  const keywords = words.filter((word) => !STOP_WORD_PATTERN.test(word));
  return keywords.length > 0 ? keywords : words;
}
