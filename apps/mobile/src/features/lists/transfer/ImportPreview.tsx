import { useTranslation } from "react-i18next";

import { Card } from "@/components/Card";
import { Notice } from "@/components/Notice";
import { Column } from "@/components/Stack";

import { EntryLabel } from "../EntryLabel";
import { type ImportPlan, SKIP_REASONS } from "./import-plan";

export function ImportPreview({ plan: { entries, skippedCodes } }: { plan: ImportPlan }) {
  const { t } = useTranslation();
  return (
    <Column gap="md">
      {SKIP_REASONS.filter((reason) => skippedCodes[reason].length > 0).map((reason) => (
        <Notice
          key={reason}
          message={t(`lists.import.${reason}`, {
            codes: [...new Set(skippedCodes[reason])].join(", "),
          })}
        />
      ))}
      {entries.length > 0 ? (
        <Card title={t("lists.import.found", { count: entries.length })}>
          {entries.map((entry, index) => (
            <EntryLabel key={entry.programmeCode} position={index + 1} reference={entry} />
          ))}
        </Card>
      ) : (
        <Notice accent="blue" icon="information-circle" message={t("lists.import.hint")} />
      )}
    </Column>
  );
}
