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

/** Folds case and diacritics, and reduces punctuation to single spaces: "İ.T.Ü." is "i t u". */
export function normalizeSearchText(text: string): string {
  return text
    .replace(/[çÇğĞıİöÖşŞüÜâÂîÎûÛ\u0300-\u036f]/g, (letter) => ASCII_LETTERS[letter] ?? "")
    .toLowerCase()
    .replace(/[^a-z0-9]+/g, " ")
    .trim();
}

/** Turkish alphabetical order. A collator is costly to construct, so one is made on first use. */
export function compareTurkish(left: string, right: string): number {
  turkishCollator ??= new Intl.Collator("tr");
  return turkishCollator.compare(left, right);
}
