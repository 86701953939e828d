import { useWindowDimensions } from "react-native";

import { spacing } from "./tokens";

const TABLET_MIN_WIDTH = 700;
const TABLET_MIN_HEIGHT = 500;
const COMPACT_MAX_WIDTH = 350;

interface WindowClass {
  /** A narrow phone or enlarged text: rows may need to stack. */
  isCompact: boolean;
  /** Two columns or two panes fit. */
  isTablet: boolean;
  /** The tabs are a rail at the side. */
  hasRail: boolean;
  screenPadding: number;
}

export function useWindowClass(): WindowClass {
  const { width, height, fontScale } = useWindowDimensions();
  const isTablet = width >= TABLET_MIN_WIDTH && height >= TABLET_MIN_HEIGHT;
  return {
    isCompact: width / fontScale < COMPACT_MAX_WIDTH,
    isTablet,
    hasRail: isTablet && width > height,
    screenPadding: isTablet ? spacing.xxl : spacing.lg,
  };
}
