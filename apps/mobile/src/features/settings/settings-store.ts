import { useLocales } from "expo-localization";
import { useColorScheme } from "react-native";
import * as v from "valibot";

import type { Language } from "@/i18n";
import { createValueStore } from "@/lib/user-data/persisted-stores";
import type { ColorScheme } from "@/theme";

export const THEME_OPTIONS = ["system", "light", "dark"] as const;
export const LANGUAGE_OPTIONS = ["system", "tr", "en"] as const;

export const settingsStore = createValueStore(
  "settings",
  v.object({ theme: v.picklist(THEME_OPTIONS), language: v.picklist(LANGUAGE_OPTIONS) }),
  { theme: "system", language: "system" },
);

/** The settings with "system" replaced by the device's choice. */
export function useResolvedSettings(): { colorScheme: ColorScheme; language: Language } {
  const { theme, language } = settingsStore.useValue();
  const deviceColorScheme = useColorScheme() === "dark" ? "dark" : "light";
  const deviceLanguage = useLocales()[0].languageCode === "tr" ? "tr" : "en";
  return {
    colorScheme: theme === "system" ? deviceColorScheme : theme,
    language: language === "system" ? deviceLanguage : language,
  };
}
