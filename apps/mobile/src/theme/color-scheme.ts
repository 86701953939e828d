import { createContext, use } from "react";
import { StyleSheet } from "react-native";

import { type Colors, darkColors, lightColors } from "./colors";

export type ColorScheme = "light" | "dark";

export const PALETTES: Record<ColorScheme, Colors> = { light: lightColors, dark: darkColors };

export const ColorSchemeContext = createContext<ColorScheme>("light");

export function useColors(): Colors {
  return PALETTES[use(ColorSchemeContext)];
}

/** Builds one StyleSheet per colour scheme, and returns a hook that selects the active one. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const styleSheets = {
    light: StyleSheet.create<Styles>(buildStyles(lightColors)),
    dark: StyleSheet.create<Styles>(buildStyles(darkColors)),
  };
  return function useStyles() {
    return styleSheets[use(ColorSchemeContext)];
  };
}
