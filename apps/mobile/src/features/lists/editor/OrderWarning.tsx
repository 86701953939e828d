import { useTranslation } from "react-i18next";

import { Notice } from "@/components/Notice";

import { type AssessedEntry, findOrderWarning } from "../list-review";

export function OrderWarning({ entries }: { entries: AssessedEntry[] }) {
  const { t } = useTranslation();
  const warning = findOrderWarning(entries);
  if (!warning) return null;
  const { riskyPositions, safePosition } = warning;
  const positions = riskyPositions.join(", ");
  return (
    <Notice
      message={t("lists.orderWarning", { count: riskyPositions.length, positions, safePosition })}
    />
  );
}
