import { clsx } from "clsx";
import { useTranslation } from "react-i18next";
import type { ViewStyle } from "react-native";

import { Badge } from "@/components/Badge";
import { createStylesHook } from "@/theme";

import type { Assessment } from "./assessment";
import { BAND_STYLES } from "./band-styles";

const STATUS_STYLES = {
  discontinued: { accent: "grey", icon: "archive" },
  rankNeeded: { accent: "grey", icon: "help-circle" },
  ineligible: { accent: "red", icon: "ban" },
  new: { accent: "purple", icon: "sparkles" },
} as const;

export function RiskBadge({ assessment }: { assessment: Assessment }) {
  const { t } = useTranslation();
  const styles: Record<string, ViewStyle> = useStyles();
  const { band, status } = assessment;
  const styleNames = clsx({
    outlined: status === "ineligible" || status === "rankNeeded",
    blocked: status === "ineligible",
    pending: status === "rankNeeded",
  });
  return (
    <Badge
      {...(band ? BAND_STYLES[band] : STATUS_STYLES[status])}
      label={band ? t(`admission.band.${band}`) : t(`admission.status.${status}`)}
      style={styleNames.split(" ").map((styleName) => styles[styleName])}
    />
  );
}

// An outline tells "not eligible" from "risky", and "rank needed" from a plain label.
const useStyles = createStylesHook((colors) => ({
  outlined: { borderWidth: 1 },
  blocked: { borderColor: colors.accents.red.text },
  pending: { borderColor: colors.accents.grey.fill, borderStyle: "dashed" },
}));
