import { useState } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { LineChart } from "@/components/LineChart";
import { Notice } from "@/components/Notice";
import { SegmentedControl } from "@/components/SegmentedControl";
import { SCORE_TYPE_ACCENTS } from "@/features/catalogue/ScoreTypeBadge";
import type { ScoreType } from "@/features/catalogue/types";
import { useFormatters } from "@/i18n/formatters";

import { type Calculation, listEligibleScoreTypes } from "../calculation";
import { ScoreTypeTabs } from "../ScoreTypeTabs";
import {
  buildTrend,
  calculateImprovement,
  TREND_METRICS,
  type TrendMetric,
  type TrendPoint,
} from "./trend";

const MAX_SPOKEN_POINT_COUNT = 10;

const DIRECTION_STYLES = {
  better: { accent: "green", icon: "trending-up" },
  worse: { accent: "red", icon: "trending-down" },
  same: { accent: "grey", icon: "remove" },
} as const;

function getDirection(improvement: number): keyof typeof DIRECTION_STYLES {
  if (improvement === 0) return "same";
  return improvement > 0 ? "better" : "worse";
}

export function TrendCard({ calculations }: { calculations: Calculation[] }) {
  const { t } = useTranslation();
  const [metric, setMetric] = useState<TrendMetric>("rank");
  const [selectedScoreType, setSelectedScoreType] = useState<ScoreType>();
  const scoreTypes = [...new Set(calculations.flatMap(listEligibleScoreTypes))];
  const scoreType = scoreTypes.find((type) => type === selectedScoreType) ?? scoreTypes[0];
  if (!scoreType) return null;
  return (
    <Card title={t("calculator.trend.title")}>
      <ScoreTypeTabs scoreTypes={scoreTypes} value={scoreType} onChange={setSelectedScoreType} />
      <SegmentedControl
        label={t("calculator.trend.title")}
        options={TREND_METRICS}
        value={metric}
        getLabel={(option) => t(`calculator.metric.${option}`)}
        onChange={setMetric}
      />
      <TrendChart
        trend={buildTrend(calculations, scoreType, metric)}
        metric={metric}
        scoreType={scoreType}
      />
    </Card>
  );
}

interface TrendChartProps {
  trend: TrendPoint[];
  metric: TrendMetric;
  scoreType: ScoreType;
}

function TrendChart({ trend, metric, scoreType }: TrendChartProps) {
  const { t } = useTranslation();
  const { formatInteger, formatDecimal, formatShortDate } = useFormatters();
  const improvement = calculateImprovement(trend, metric);
  if (improvement === null)
    return <AppText color="secondaryText">{t("calculator.trend.tooShort")}</AppText>;

  const formatValue = metric === "rank" ? formatInteger : formatDecimal;
  const direction = getDirection(improvement);
  const change = t(`calculator.trend.unit.${metric}`, {
    amount: formatValue(Math.abs(improvement)),
  });
  return (
    <>
      <LineChart
        label={trend
          .slice(-MAX_SPOKEN_POINT_COUNT)
          .map(({ timestamp, value }) => `${formatShortDate(timestamp)}: ${formatValue(value)}`)
          .join("; ")}
        points={trend.map(({ timestamp, value }) => ({ x: timestamp, y: value }))}
        formatX={formatShortDate}
        formatY={formatValue}
        isInverted={metric === "rank"}
        accent={SCORE_TYPE_ACCENTS[scoreType]}
      />
      <Notice
        {...DIRECTION_STYLES[direction]}
        message={t(`calculator.trend.${direction}`, { change })}
      />
    </>
  );
}
