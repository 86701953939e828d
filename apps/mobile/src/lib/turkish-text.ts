const ASCII_LETTERS: Record<string, string> = {
  ç: "c",
  Ç: "c",
  ğ: "g",
  Ğ: "g",
  ı: "i",
  İ: "i",
  ö: "o",
  Ö: "o",
  ş: "s",
  Ş: "s",
  ü: "u",
  Ü: "u",
  â: "a",
  Â: "a",
  î: "i",
  Î: "i",
  û: "u",
  Û: "u",
};

let turkishCollator: Intl.Collator | undefined;

function foldCharacter(character: string): string {
  const isCombiningMark = character >= "\u0300" && character <= "\u036f";
  return ASCII_LETTERS[character] ?? (isCombiningMark ? "" : " ");
}

/** Folds case and diacritics, and turns each punctuation mark into a space: "İ.T.Ü" is "i t u". */
export function normalizeSearchText(text: string): string {
  return text.replace(/[^a-zA-Z0-9 ]/g, foldCharacter).toLowerCase();
}

/** Turkish alphabetical order. A collator is costly to construct, so one is made on first use. */
export function compareTurkish(left: string, right: string): number {
  turkishCollator ??= new Intl.Collator("tr");
  return turkishCollator.compare(left, right);
}
