import { useTranslation } from "react-i18next";

import { Divider } from "@/components/Card";
import { LabelRow } from "@/components/LabelRow";
import { Notice } from "@/components/Notice";

import { RISK_BANDS } from "./assessment";
import { BAND_STYLES } from "./band-styles";

export function ChanceGuide() {
  const { t } = useTranslation();
  return (
    <>
      {RISK_BANDS.map((band) => (
        <LabelRow
          key={band}
          {...BAND_STYLES[band]}
          title={t(`admission.band.${band}`)}
          description={t(`admission.guide.${band}`)}
        />
      ))}
      <Divider />
      <LabelRow
        icon="pie-chart"
        title={t("admission.guide.chanceTitle")}
        description={t("admission.guide.chance")}
      />
      <Notice accent="blue" icon="information-circle" message={t("admission.guide.caveat")} />
    </>
  );
}
