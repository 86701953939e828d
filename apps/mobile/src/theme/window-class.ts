import { createContext, use } from "react";
import { useWindowDimensions } from "react-native";

import { spacing } from "./tokens";

const TABLET_MIN_WIDTH = 700;
const TABLET_MIN_HEIGHT = 500;
const WIDE_PADDING_MIN_WIDTH = 480;
const COMPACT_MAX_WIDTH = 350;

/** The share of the window's width that the enclosing pane has. */
export const PaneFractionContext = createContext(1);

interface WindowClass {
  /** A narrow phone or enlarged text: rows may need to stack. */
  isCompact: boolean;
  /** Two columns fit. */
  isTablet: boolean;
  /** Two panes fit in either orientation, so that rotating closes neither. */
  hasPanes: boolean;
  /** The tabs are a rail at the side. */
  hasRail: boolean;
  screenPadding: number;
}

export function useWindowClass(): WindowClass {
  const { width: windowWidth, height, fontScale } = useWindowDimensions();
  const width = windowWidth * use(PaneFractionContext);
  const isTablet = width >= TABLET_MIN_WIDTH && height >= TABLET_MIN_HEIGHT;
  return {
    isCompact: width / fontScale < COMPACT_MAX_WIDTH,
    isTablet,
    hasPanes: isTablet && height >= TABLET_MIN_WIDTH,
    hasRail: isTablet && width > height,
    screenPadding: width >= WIDE_PADDING_MIN_WIDTH ? spacing.xxl : spacing.lg,
  };
}
