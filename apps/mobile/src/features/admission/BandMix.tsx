import { useTranslation } from "react-i18next";

import { AppText } from "@/components/AppText";
import { SegmentBar } from "@/components/SegmentBar";
import { Column } from "@/components/Stack";
import { joinDetails } from "@/lib/text";

import { RISK_BANDS, type RiskBand } from "./assessment";
import { BAND_STYLES } from "./band-styles";

export function BandMix({
  bandCounts,
  total,
}: {
  bandCounts: Record<RiskBand, number>;
  total?: number;
}) {
  const { t } = useTranslation();
  const bands = RISK_BANDS.filter((band) => bandCounts[band] > 0);
  if (bands.length === 0) return null;
  return (
    <Column gap="xs">
      <SegmentBar
        total={total}
        segments={bands.map((band) => ({
          accent: BAND_STYLES[band].accent,
          value: bandCounts[band],
        }))}
      />
      <AppText variant="small" color="secondaryText">
        {joinDetails(
          bands.map((band) => t(`admission.bandCount.${band}`, { count: bandCounts[band] })),
        )}
      </AppText>
    </Column>
  );
}
