export type AccentName = "blue" | "purple" | "pink" | "teal" | "grey" | "green" | "amber" | "red";

interface Accent {
  /** Text and icons, on `tint` or on a surface. */
  text: string;
  tint: string;
  /** Bars and chart marks; too light for text. */
  fill: string;
}

export interface Colors {
  background: string;
  surface: string;
  muted: string;
  border: string;
  edge: string;
  text: string;
  secondaryText: string;
  primary: string;
  primaryEdge: string;
  onPrimary: string;
  danger: string;
  dangerEdge: string;
  banner: string;
  bannerEdge: string;
  onBanner: string;
  mascot: string;
  onMascot: string;
  scrim: string;
  accents: Record<AccentName, Accent>;
}

export const lightColors: Colors = {
  background: "#F7F7FA",
  surface: "#FFFFFF",
  muted: "#EFF0F4",
  border: "#E5E5E5",
  edge: "#D2D2D8",
  text: "#1E1E28",
  secondaryText: "#666676",
  primary: "#0A6FD1",
  primaryEdge: "#07519A",
  onPrimary: "#FFFFFF",
  danger: "#BE281C",
  dangerEdge: "#8A1A11",
  banner: "#0A6FD1",
  bannerEdge: "#07519A",
  onBanner: "#FFFFFF",
  mascot: "#FFC800",
  onMascot: "#1E1E28",
  scrim: "#11171F99",
  accents: {
    blue: { text: "#0A62B8", tint: "#DDF0FF", fill: "#0A6FD1" },
    purple: { text: "#6A3FC0", tint: "#EEE6FC", fill: "#7850C8" },
    pink: { text: "#B02470", tint: "#FDE5F1", fill: "#D6368C" },
    teal: { text: "#00706B", tint: "#D6F6F2", fill: "#00968F" },
    grey: { text: "#4B4B5A", tint: "#EFF0F4", fill: "#8C8C9B" },
    green: { text: "#2F7300", tint: "#E6F8D4", fill: "#58CC02" },
    amber: { text: "#8F5400", tint: "#FFF0DC", fill: "#FF9B00" },
    red: { text: "#BE281C", tint: "#FFE6E4", fill: "#EA4335" },
  },
};

export const darkColors: Colors = {
  background: "#11171F",
  surface: "#1B2430",
  muted: "#263140",
  border: "#2E3A4A",
  edge: "#3A485B",
  text: "#F1F5FA",
  secondaryText: "#9AA5B4",
  primary: "#4DB2FF",
  primaryEdge: "#2B86CC",
  onPrimary: "#0B1622",
  danger: "#FF8F85",
  dangerEdge: "#C9625A",
  banner: "#0B5CAD",
  bannerEdge: "#08437F",
  onBanner: "#FFFFFF",
  mascot: "#FFC800",
  onMascot: "#1E1E28",
  scrim: "#000000B3",
  accents: {
    blue: { text: "#6CC0FF", tint: "#15324D", fill: "#4DB2FF" },
    purple: { text: "#C0A4FF", tint: "#30264F", fill: "#A784F5" },
    pink: { text: "#FF94C8", tint: "#47203A", fill: "#F56FB0" },
    teal: { text: "#5ADBD0", tint: "#123B3A", fill: "#2FC2B6" },
    grey: { text: "#C3CCD8", tint: "#263140", fill: "#7C8A9C" },
    green: { text: "#8EE04A", tint: "#1F3A14", fill: "#58CC02" },
    amber: { text: "#FFC15A", tint: "#43300F", fill: "#FF9B00" },
    red: { text: "#FF8F85", tint: "#4A1F1C", fill: "#EA4335" },
  },
};

export type ForegroundColor = "text" | "secondaryText" | "onPrimary" | "onBanner" | AccentName;

export function getForegroundColor(colors: Colors, name: ForegroundColor): string {
  switch (name) {
    case "text":
    case "secondaryText":
    case "onPrimary":
    case "onBanner":
      return colors[name];
    default:
      return colors.accents[name].text;
  }
}
