import { useState } from "react";
import { useTranslation } from "react-i18next";

import { LabelRow } from "@/components/LabelRow";
import { LinkCard } from "@/components/LinkCard";
import { Notice } from "@/components/Notice";
import { Sheet } from "@/components/Sheet";
import type { Catalogue } from "@/features/catalogue/catalogue";
import type { Programme } from "@/features/catalogue/types";
import { joinDetails } from "@/lib/text";

export function ConditionsCard({
  catalogue,
  programme,
}: {
  catalogue: Catalogue;
  programme: Programme;
}) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { minRankRequirement, conditionCodes = [] } = programme;
  const requirement =
    minRankRequirement !== undefined &&
    t("admission.rankRequirement", { rank: minRankRequirement });
  const summary = joinDetails([
    requirement,
    conditionCodes.length > 0 &&
      t("explore.detail.conditionCount", { count: conditionCodes.length }),
  ]);
  if (summary === "") return null;
  return (
    <>
      <LinkCard
        icon="document-text"
        accent="amber"
        title={t("explore.detail.conditions")}
        description={summary}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t("explore.detail.conditions")} onClose={() => setIsOpen(false)}>
          {requirement && <Notice message={requirement} />}
          {conditionCodes.map((code) => (
            <LabelRow
              key={code}
              title={t("explore.detail.condition", { code })}
              description={catalogue.conditionTextsByCode.get(code) ?? t("explore.detail.seeGuide")}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
