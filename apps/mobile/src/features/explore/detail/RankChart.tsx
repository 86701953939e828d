import { useTranslation } from "react-i18next";

import { AppText } from "@/components/AppText";
import { Divider } from "@/components/Card";
import { LineChart } from "@/components/LineChart";
import { calculateCutoffRange } from "@/features/admission/admission-probability";
import type { Forecast, Programme } from "@/features/catalogue/types";
import { useFormatters } from "@/i18n/formatters";

function buildInterval(forecast: Forecast, year: number) {
  const { bestRank, worstRank } = calculateCutoffRange(forecast);
  return { x: year, y: forecast.cutoffRank, topY: bestRank, bottomY: worstRank };
}

export function RankChart({ programme, nextYear }: { programme: Programme; nextYear: number }) {
  const { t } = useTranslation();
  const { formatInteger } = useFormatters();
  const points = programme.history
    .flatMap(({ year, minRank }) => (minRank ? [{ x: year, y: minRank }] : []))
    .reverse();
  const interval = programme.forecast && buildInterval(programme.forecast, nextYear);
  if (points.length < 2 && !interval) return null;
  return (
    <>
      <LineChart
        isInverted
        label={points.map(({ x, y }) => `${x}: ${formatInteger(y)}`).join("; ")}
        points={points}
        interval={interval}
        formatX={String}
        formatY={formatInteger}
      />
      {interval && (
        <AppText variant="caption" color="secondaryText">
          {t("explore.detail.forecast", {
            year: nextYear,
            bestRank: interval.topY,
            worstRank: interval.bottomY,
          })}
        </AppText>
      )}
      <Divider />
    </>
  );
}
