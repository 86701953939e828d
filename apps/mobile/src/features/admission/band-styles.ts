import type { IconName } from "@/components/Icon";
import type { AccentName } from "@/theme";

import type { RiskBand } from "./assessment";

export const BAND_STYLES: Record<RiskBand, { accent: AccentName; icon: IconName }> = {
  risky: { accent: "red", icon: "flame" },
  balanced: { accent: "amber", icon: "swap-vertical" },
  safe: { accent: "green", icon: "shield-checkmark" },
};
