import Svg, { Circle, G, Path, Rect } from "react-native-svg";

import { useColors } from "@/theme";

export type MascotMood = "cheerful" | "curious" | "worried";

const STEPS = [
  { x: 30, height: 32, opacity: 0.4 },
  { x: 66, height: 52, opacity: 0.7 },
  { x: 102, height: 76, opacity: 1 },
];
const STEP_BASELINE = 128;

// The mascot climbs as things go better.
const POSES = {
  worried: { center: "45 78", mouth: "M-4 8 Q1 4 6 8" },
  curious: { center: "81 58", mouth: "M-2 5.5 Q2 8 6 5" },
  cheerful: { center: "117 34", mouth: "M-5 4 Q1 11 7 4" },
};

export function StepsMascot({ mood, size }: { mood: MascotMood; size: number }) {
  const colors = useColors();
  const { center, mouth } = POSES[mood];
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 162 162">
      <Circle cx={81} cy={81} r={81} fill={colors.accents.blue.tint} />
      {STEPS.map((step) => (
        <Rect
          key={step.x}
          {...step}
          y={STEP_BASELINE - step.height}
          width={30}
          rx={9}
          fill={colors.primary}
        />
      ))}
      <G transform={`translate(${center})`}>
        <Circle r={15} fill={colors.mascot} />
        <Circle cx={-3} cy={-3} r={2.2} fill={colors.onMascot} />
        <Circle cx={6} cy={-3} r={2.2} fill={colors.onMascot} />
        <Path
          d={mouth}
          fill="none"
          stroke={colors.onMascot}
          strokeWidth={2}
          strokeLinecap="round"
        />
      </G>
    </Svg>
  );
}
