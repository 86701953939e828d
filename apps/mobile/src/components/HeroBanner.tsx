import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";

import {
  borderWidth,
  createStylesHook,
  MAX_FIGURE_FONT_SCALE,
  radius,
  spacing,
  useColors,
  useWindowClass,
} from "@/theme";

import { AppText } from "./AppText";

const ART_WIDTH = 126;
const ART_HEIGHT = 112;

function buildStepPath(x: number, y: number): string {
  return `M${x} ${ART_HEIGHT} V${y + 11} q0 -11 11 -11 h16 q11 0 11 11 V${ART_HEIGHT} Z`;
}

interface HeroBannerProps {
  caption: string;
  footnote: string;
  /** "figure" is large and may overlap the art; "message" wraps beside it. */
  variant?: "figure" | "message";
  /** The headline text. */
  children: ReactNode;
}

export function HeroBanner({ caption, footnote, variant = "figure", children }: HeroBannerProps) {
  const colors = useColors();
  const styles = useStyles();
  const artScale = useWindowClass().isCompact ? 0.4 : 1;
  const isFigure = variant === "figure";
  return (
    <View style={styles.banner}>
      <View aria-hidden style={styles.art}>
        <Svg
          width={ART_WIDTH * artScale}
          height={ART_HEIGHT * artScale}
          viewBox={`0 0 ${ART_WIDTH} ${ART_HEIGHT}`}
        >
          <Path d={buildStepPath(0, 78)} fill={colors.onBanner} opacity={0.1} />
          <Path d={buildStepPath(44, 56)} fill={colors.onBanner} opacity={0.18} />
          <Path d={buildStepPath(88, 34)} fill={colors.onBanner} opacity={0.28} />
          <Circle cx={107} cy={15} r={13} fill={colors.mascot} />
        </Svg>
      </View>
      <View accessible style={{ paddingRight: isFigure ? 0 : ART_WIDTH * artScale }}>
        <AppText variant="label" color="onBanner">
          {caption}
        </AppText>
        <AppText
          variant={isFigure ? "display" : "heading"}
          color="onBanner"
          maxFontSizeMultiplier={MAX_FIGURE_FONT_SCALE}
        >
          {children}
        </AppText>
        <AppText variant="caption" color="onBanner" style={isFigure && styles.figureFootnote}>
          {footnote}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  banner: {
    justifyContent: "center",
    minHeight: 128,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.lg,
    backgroundColor: colors.banner,
    borderRadius: radius.banner,
    borderBottomWidth: borderWidth.edge,
    borderColor: colors.bannerEdge,
  },
  figureFootnote: { paddingRight: spacing.xxxl * 2 },
  art: { position: "absolute", right: spacing.xl, bottom: 0 },
}));
