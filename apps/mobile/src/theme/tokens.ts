export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const radius = {
  badge: 8,
  control: 13,
  card: 16,
  dialog: 20,
  banner: 24,
  pill: 999,
} as const;

export const borderWidth = { outline: 2, edge: 4 } as const;

export const MIN_TOUCH_SIZE = 44;

/** Keeps sheets and footers from stretching across a tablet. */
export const MAX_PANEL_WIDTH = 560;

export const MAX_FONT_SCALE = 2;

/** For text that cannot wrap, such as figures, table columns and tile titles. */
export const MAX_FIGURE_FONT_SCALE = 1.15;

// Android ignores fontWeight on a loaded font, so each weight is a family of its own.
export const fontFamily = {
  semiBold: "Nunito_600SemiBold",
  bold: "Nunito_700Bold",
  extraBold: "Nunito_800ExtraBold",
} as const;

export const typography = {
  display: { fontFamily: fontFamily.extraBold, fontSize: 44, lineHeight: 54 },
  title: { fontFamily: fontFamily.extraBold, fontSize: 24, lineHeight: 32 },
  heading: { fontFamily: fontFamily.extraBold, fontSize: 20, lineHeight: 27 },
  subheading: { fontFamily: fontFamily.extraBold, fontSize: 18, lineHeight: 24 },
  strong: { fontFamily: fontFamily.extraBold, fontSize: 16, lineHeight: 21 },
  body: { fontFamily: fontFamily.semiBold, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: fontFamily.bold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fontFamily.semiBold, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: fontFamily.extraBold, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: fontFamily.bold, fontSize: 12, lineHeight: 16 },
} as const;
