import { createInstance } from "i18next";
import { initReactI18next, useTranslation } from "react-i18next";

import { en } from "./en";
import { tr } from "./tr";

export type Language = "tr" | "en";

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: "en",
  resources: { en: { translation: en }, tr: { translation: tr } },
  initAsync: false,
  // Text components render no markup, so there is nothing to escape.
  interpolation: { escapeValue: false },
});

export function useLanguage(): Language {
  return useTranslation().i18n.language === "tr" ? "tr" : "en";
}
