import type { Language } from ".";

const ENGLISH_WORDS = new Map(
  Object.entries({
    Almanca: "German",
    Arapça: "Arabic",
    Boşnakça: "Bosnian",
    Bulgarca: "Bulgarian",
    Çince: "Chinese",
    Diğer: "Other",
    Ermenice: "Armenian",
    Farsça: "Persian",
    Fransızca: "French",
    Gürcüce: "Georgian",
    İngilizce: "English",
    İspanyolca: "Spanish",
    İtalyanca: "Italian",
    Japonca: "Japanese",
    Karma: "mixed",
    Korece: "Korean",
    Lehçe: "Polish",
    Rusça: "Russian",
    Sırpça: "Serbian",
    Türkçe: "Turkish",
    Ukraynaca: "Ukrainian",
    Yunanca: "Greek",
    "%30": "30%",
  }),
);

/** Translates a language of instruction, which the catalogue writes in Turkish: "İngilizce (%30)". */
export function translateLanguageName(turkishName: string, language: Language): string {
  if (language === "tr") return turkishName;
  return turkishName.replace(/[^\s()]+/g, (word) => ENGLISH_WORDS.get(word) ?? word);
}
