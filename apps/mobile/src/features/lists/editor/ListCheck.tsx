import { useTranslation } from "react-i18next";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { Notice } from "@/components/Notice";
import { Column, Row } from "@/components/Stack";
import { BandMix } from "@/features/admission/BandMix";

import { EntryLabel } from "../EntryLabel";
import {
  countBands,
  findOrderWarning,
  hasAnyRank,
  listWarnings,
  simulatePlacements,
} from "../list-review";
import type { PreferenceList } from "../preference-list";
import { useAssessedEntries } from "../use-assessed-entries";
import { OrderWarning } from "./OrderWarning";

export function ListCheck({ list }: { list: PreferenceList }) {
  const { t } = useTranslation();
  const entries = useAssessedEntries(list);
  if (!entries) return <Notice message={t("lists.check.needsCatalogue")} />;

  const warnings = listWarnings(entries);
  return (
    <>
      <BandMix bandCounts={countBands(entries)} total={entries.length} />
      <OrderWarning entries={entries} />
      {warnings.length === 0 && !findOrderWarning(entries) && (
        <Notice accent="green" icon="checkmark-circle" message={t("lists.check.noWarnings")} />
      )}
      {warnings.map(({ kind, positions }) => (
        <Notice
          key={kind}
          message={t(`lists.check.warning.${kind}`, { positions: positions.join(", ") })}
        />
      ))}
      {hasAnyRank(entries) && (
        <Card title={t("lists.check.pastYears")} description={t("lists.check.pastYearsHint")}>
          {simulatePlacements(entries).map(({ year, entry }) => (
            <Row key={year} gap="md" accessible>
              <AppText variant="strong">{year}</AppText>
              <Column fill>
                {entry ? (
                  <EntryLabel position={entry.position} reference={entry} />
                ) : (
                  <AppText color="secondaryText">{t("lists.check.noPlacement")}</AppText>
                )}
              </Column>
            </Row>
          ))}
        </Card>
      )}
    </>
  );
}
