import { useState } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/AppText";
import { Badge } from "@/components/Badge";
import { Card, PressableCard } from "@/components/Card";
import { Icon } from "@/components/Icon";
import { Sheet } from "@/components/Sheet";
import { Column, Row } from "@/components/Stack";
import { BandMix } from "@/features/admission/BandMix";
import { useRanksFormatter } from "@/features/candidate/use-ranks-formatter";
import { listScoreTypes } from "@/features/explore/score-types";

import { formatEntryCount } from "../format-entry-count";
import { type AssessedEntry, countBands, listWarnings, simulatePlacements } from "../list-review";
import { useListRanks } from "../list-store";
import type { PreferenceList } from "../preference-list";
import { ListCheck } from "./ListCheck";

interface ListSummaryProps {
  list: PreferenceList;
  /** Null while there is no catalogue. */
  entries: AssessedEntry[] | null;
}

export function ListSummary({ list, entries }: ListSummaryProps) {
  const { t } = useTranslation();
  const formatRanks = useRanksFormatter();
  const ranks = useListRanks(list);
  const [isCheckOpen, setIsCheckOpen] = useState(false);
  const title = formatEntryCount(list);
  if (!entries) return <Card title={title} description={t("lists.check.needsCatalogue")} />;

  const scoreTypes = listScoreTypes(entries.flatMap(({ programme }) => programme ?? []));
  const ranksInUse = formatRanks(ranks, scoreTypes);
  const warningCount = listWarnings(entries).length;
  const [latestPlacement] = simulatePlacements(entries);
  return (
    <>
      <PressableCard onPress={() => setIsCheckOpen(true)}>
        <Column gap="sm">
          <Row spread wrap>
            <AppText variant="strong">{title}</AppText>
            <Row gap="xs">
              {warningCount > 0 && (
                <Badge accent="amber" icon="warning" label={String(warningCount)} />
              )}
              <AppText variant="badge" color="blue">
                {t("lists.check.title")}
              </AppText>
              <Icon name="chevron-forward" size={16} color="blue" />
            </Row>
          </Row>
          <BandMix bandCounts={countBands(entries)} total={entries.length} />
          {ranksInUse !== "" && (
            <Column>
              {latestPlacement && (
                <AppText variant="label">
                  {t(latestPlacement.entry ? "lists.check.placed" : "lists.check.notPlaced", {
                    year: latestPlacement.year,
                    position: latestPlacement.entry?.position,
                  })}
                </AppText>
              )}
              <AppText variant="caption" color="secondaryText">
                {t("admission.basis", { ranks: ranksInUse })}
              </AppText>
            </Column>
          )}
        </Column>
      </PressableCard>
      {isCheckOpen && (
        <Sheet title={t("lists.check.title")} onClose={() => setIsCheckOpen(false)}>
          <ListCheck list={list} />
        </Sheet>
      )}
    </>
  );
}
