import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";

import { borderWidth, createStylesHook, radius, spacing, useColors, useWindowClass } from "@/theme";

import { AppText } from "./AppText";

function buildStepPath(x: number, y: number): string {
  return `M${x} 112 V${y + 11} q0 -11 11 -11 h16 q11 0 11 11 V112 Z`;
}

interface HeroBannerProps {
  caption: string;
  footnote: string;
  /** The headline figure. */
  children: ReactNode;
}

export function HeroBanner({ caption, footnote, children }: HeroBannerProps) {
  const colors = useColors();
  const styles = useStyles();
  const artScale = useWindowClass().isCompact ? 0.5 : 1;
  return (
    <View style={styles.banner}>
      <View aria-hidden style={styles.art}>
        <Svg width={126 * artScale} height={112 * artScale} viewBox="0 0 126 112">
          <Path d={buildStepPath(0, 78)} fill={colors.onBanner} opacity={0.1} />
          <Path d={buildStepPath(44, 56)} fill={colors.onBanner} opacity={0.18} />
          <Path d={buildStepPath(88, 34)} fill={colors.onBanner} opacity={0.28} />
          <Circle cx={107} cy={15} r={13} fill={colors.mascot} />
        </Svg>
      </View>
      <View accessible style={styles.content}>
        <AppText variant="label" color="onBanner">
          {caption}
        </AppText>
        {children}
        <AppText variant="caption" color="onBanner" style={styles.footnote}>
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
  content: { paddingRight: spacing.xl },
  footnote: { paddingRight: spacing.xxxl * 2 },
  art: { position: "absolute", right: spacing.xl, bottom: 0 },
}));
