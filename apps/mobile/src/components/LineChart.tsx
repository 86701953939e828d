import { Fragment, useState } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Line, Polygon, Polyline } from "react-native-svg";

import { type AccentName, type ForegroundColor, useColors } from "@/theme";

import { AppText } from "./AppText";
import { createLinearScale, isBelowNeighbours, selectSpacedItems } from "./chart-layout";

const HEIGHT = 156;
const PLOT_TOP = 28;
const PLOT_BOTTOM = 108;
const BASELINE = 134;
const LABEL_WIDTH = 64;
const CHARACTER_WIDTH = 6.8;
const OFFSET_ABOVE = -25;
const OFFSET_BELOW = 9;

interface ChartPoint {
  x: number;
  y: number;
}

/** A predicted point, drawn as an interval after the last known one. */
interface ChartInterval extends ChartPoint {
  topY: number;
  bottomY: number;
}

interface LineChartProps {
  /** The text equivalent of the chart. */
  label: string;
  /** Ascending by x. */
  points: ChartPoint[];
  interval?: ChartInterval;
  formatX: (x: number) => string;
  formatY: (y: number) => string;
  /** Draws smaller values higher, as ranks need. */
  isInverted?: boolean;
  accent?: AccentName;
}

export function LineChart({ label, ...plot }: LineChartProps) {
  const [width, setWidth] = useState(0);
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={styles.chart}
    >
      {width > 0 && <Plot width={width} {...plot} />}
    </View>
  );
}

type PlotProps = Omit<LineChartProps, "label"> & { width: number };

function Plot({
  width,
  points,
  interval,
  formatX,
  formatY,
  isInverted,
  accent = "blue",
}: PlotProps) {
  const colors = useColors();
  const { fill, tint } = colors.accents[accent];
  const [first] = points;
  const last = points.at(-1);
  if (!first || !last) return null;

  const yValues = points
    .map(({ y }) => y)
    .concat(interval ? [interval.topY, interval.bottomY] : []);
  const scaleX = createLinearScale(
    [first.x, (interval ?? last).x],
    LABEL_WIDTH / 2,
    width - LABEL_WIDTH / 2,
  );
  const scaleY = isInverted
    ? createLinearScale(yValues, PLOT_TOP, PLOT_BOTTOM)
    : createLinearScale(yValues, PLOT_BOTTOM, PLOT_TOP);
  const maxLabelLength = Math.max(
    ...points.flatMap(({ x, y }) => [formatX(x).length, formatY(y).length]),
  );
  const line = points.map(({ x, y }) => `${scaleX(x)},${scaleY(y)}`).join(" ");
  const area = `${scaleX(first.x)},${BASELINE} ${line} ${scaleX(last.x)},${BASELINE}`;

  /** Puts a label on the side of its point that the line leaves free. */
  function getLabelOffset(x: number): number {
    const index = points.findIndex((point) => point.x === x);
    return isBelowNeighbours(
      points.map(({ y }) => scaleY(y)),
      index,
    )
      ? OFFSET_BELOW
      : OFFSET_ABOVE;
  }

  const stroke = { stroke: fill, strokeWidth: 3, strokeLinecap: "round" } as const;

  return (
    <>
      <Svg width={width} height={HEIGHT}>
        <Polygon points={area} fill={tint} />
        <Polyline points={line} fill="none" strokeLinejoin="round" {...stroke} />
        {interval && (
          <>
            <Line
              x1={scaleX(interval.x)}
              y1={scaleY(interval.topY)}
              x2={scaleX(interval.x)}
              y2={scaleY(interval.bottomY)}
              {...stroke}
              strokeWidth={14}
              opacity={0.3}
            />
            <Line
              x1={scaleX(last.x)}
              y1={scaleY(last.y)}
              x2={scaleX(interval.x)}
              y2={scaleY(interval.y)}
              {...stroke}
              strokeDasharray="1 7"
            />
          </>
        )}
        {points.map(({ x, y }, index) => (
          <Circle
            key={index}
            cx={scaleX(x)}
            cy={scaleY(y)}
            r={5}
            fill={colors.surface}
            {...stroke}
          />
        ))}
      </Svg>
      {selectSpacedItems(points, ({ x }) => scaleX(x), maxLabelLength * CHARACTER_WIDTH).map(
        ({ x, y }) => (
          <Fragment key={x}>
            <Label x={scaleX(x)} y={scaleY(y) + getLabelOffset(x)} text={formatY(y)} />
            <AxisLabel x={scaleX(x)} text={formatX(x)} />
          </Fragment>
        ),
      )}
      {interval && (
        <>
          <Label
            x={scaleX(interval.x)}
            y={scaleY(interval.topY) + OFFSET_ABOVE}
            text={formatY(interval.topY)}
            color={accent}
          />
          <Label
            x={scaleX(interval.x)}
            y={scaleY(interval.bottomY) + OFFSET_BELOW}
            text={formatY(interval.bottomY)}
            color={accent}
          />
          <AxisLabel x={scaleX(interval.x)} text={formatX(interval.x)} />
        </>
      )}
    </>
  );
}

interface LabelProps {
  x: number;
  y: number;
  text: string;
  color?: ForegroundColor;
}

function Label({ x, y, text, color }: LabelProps) {
  return (
    <AppText
      variant="small"
      color={color}
      align="center"
      allowFontScaling={false}
      style={[styles.label, { left: x - LABEL_WIDTH / 2, top: y }]}
    >
      {text}
    </AppText>
  );
}

function AxisLabel({ x, text }: Pick<LabelProps, "x" | "text">) {
  return <Label x={x} y={BASELINE + 6} text={text} color="secondaryText" />;
}

const styles = StyleSheet.create({
  chart: { height: HEIGHT },
  label: { position: "absolute", width: LABEL_WIDTH },
});
