import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import type { Catalogue } from "@/features/catalogue/catalogue";
import type { Programme } from "@/features/catalogue/types";
import { showUndoToast } from "@/lib/toast";

import { targetStore } from "./candidate-store";
import { createProgrammeReference, resolveProgrammeCode } from "./programme-reference";

export function TargetButton({
  catalogue,
  programme,
}: {
  catalogue: Catalogue;
  programme: Programme;
}) {
  const { t } = useTranslation();
  const target = targetStore.useValue();
  const isTarget =
    target !== null && resolveProgrammeCode(catalogue, target.programmeCode) === programme;

  function toggleTarget() {
    targetStore.setValue(isTarget ? null : createProgrammeReference(catalogue, programme));
    const message = isTarget ? t("candidate.target.removed") : t("candidate.target.saved");
    showUndoToast(message, () => targetStore.setValue(target));
  }

  return (
    <Button
      fill
      variant="secondary"
      size="small"
      icon={isTarget ? "flag" : "flag-outline"}
      label={isTarget ? t("candidate.target.remove") : t("candidate.target.set")}
      onPress={toggleTarget}
    />
  );
}
