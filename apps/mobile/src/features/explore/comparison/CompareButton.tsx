import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import type { Catalogue } from "@/features/catalogue/catalogue";
import type { Programme } from "@/features/catalogue/types";
import { showToast } from "@/lib/toast";

import {
  MAX_COMPARED_COUNT,
  setComparedProgrammes,
  useComparedProgrammes,
} from "./comparison-store";

interface CompareButtonProps {
  catalogue: Catalogue;
  programme: Programme;
  onOpenComparison: () => void;
}

export function CompareButton({ catalogue, programme, onOpenComparison }: CompareButtonProps) {
  const { t } = useTranslation();
  const otherProgrammes = useComparedProgrammes(catalogue).filter((other) => other !== programme);

  function compareProgramme() {
    if (otherProgrammes.length >= MAX_COMPARED_COUNT) {
      showToast({
        tone: "error",
        message: t("explore.comparison.full", { maxCount: MAX_COMPARED_COUNT }),
        action: { label: t("explore.comparison.open"), onPress: onOpenComparison },
      });
      return;
    }
    setComparedProgrammes([...otherProgrammes, programme]);
    if (otherProgrammes.length > 0) onOpenComparison();
    else showToast({ tone: "success", message: t("explore.comparison.pickAnother") });
  }

  return (
    <Button
      fill
      variant="secondary"
      size="small"
      icon="git-compare-outline"
      label={t("explore.comparison.compare")}
      onPress={compareProgramme}
    />
  );
}
