import { View } from "react-native";

import { sumBy } from "@/lib/arrays";
import { type AccentName, createStylesHook, radius, spacing, useColors } from "@/theme";

interface SegmentBarProps {
  segments: { accent: AccentName; value: number; isFaded?: boolean }[];
  /** The value of a full bar. Without it the segments fill the bar. */
  total?: number;
  height?: number;
}

/** Hidden from screen readers: the caller shows the same values as text. */
export function SegmentBar({ segments, total = 0, height = spacing.sm }: SegmentBarProps) {
  const { accents } = useColors();
  const styles = useStyles();
  const remainder = total - sumBy(segments, (segment) => segment.value);
  return (
    <View aria-hidden style={[styles.track, { height }]}>
      {segments
        .filter((segment) => segment.value > 0)
        .map(({ accent, value, isFaded }) => (
          <View
            key={accent}
            style={[
              styles.segment,
              { flex: value, backgroundColor: accents[accent].fill },
              isFaded && styles.faded,
            ]}
          />
        ))}
      {remainder > 0 && <View style={{ flex: remainder }} />}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: {
    flexDirection: "row",
    gap: spacing.xxs,
    borderRadius: radius.pill,
    backgroundColor: colors.muted,
  },
  segment: { borderRadius: radius.pill },
  faded: { opacity: 0.4 },
}));
