import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, useWindowDimensions } from "react-native";

import { AppText } from "@/components/AppText";
import { Card, Divider } from "@/components/Card";
import { Column, Row } from "@/components/Stack";
import { TextButton } from "@/components/TextButton";
import { assessProgramme } from "@/features/admission/assessment";
import { AssessmentLine } from "@/features/admission/AssessmentLine";
import { RestrictionBadges } from "@/features/admission/RestrictionBadges";
import { useCandidateRanks } from "@/features/candidate/candidate-store";
import { type Catalogue, getUniversity } from "@/features/catalogue/catalogue";
import type { Programme } from "@/features/catalogue/types";
import { MISSING_VALUE } from "@/i18n/formatters";
import { toggleItem } from "@/lib/arrays";
import { useWindowClass } from "@/theme";

import { HistoryFootnotes } from "../HistoryFootnotes";
import { setComparedProgrammes } from "./comparison-store";
import { useComparisonRows } from "./use-comparison-rows";
import { RankBasis } from "../table/RankBasis";

/** Narrower columns would break words, so the table scrolls sideways instead. */
const MIN_COLUMN_WIDTH = 112;

export function ComparisonTable({
  catalogue,
  programmes,
}: {
  catalogue: Catalogue;
  programmes: Programme[];
}) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const { screenPadding } = useWindowClass();
  const minWidth = programmes.length * MIN_COLUMN_WIDTH * fontScale;
  const ranks = useCandidateRanks();
  const rows = useComparisonRows(catalogue, programmes);

  function renderCells(renderCell: (programme: Programme) => ReactNode) {
    return (
      <Row style={styles.topAligned}>
        {programmes.map((programme) => (
          <Column key={programme.code} fill gap="xs" style={styles.topAligned}>
            {renderCell(programme)}
          </Column>
        ))}
      </Row>
    );
  }

  return (
    <ScrollView horizontal style={styles.scroller}>
      <Column gap="md" style={{ width: Math.max(width - 2 * screenPadding, minWidth) }}>
        <Card>
          {renderCells((programme) => (
            <>
              <AppText variant="badge" color="blue">
                {getUniversity(catalogue, programme).name}
              </AppText>
              <AppText variant="badge">{programme.name}</AppText>
            </>
          ))}
          {renderCells((programme) => (
            <>
              <AssessmentLine
                assessment={assessProgramme(programme, ranks[programme.scoreType]?.rank)}
              />
              <RestrictionBadges programme={programme} />
            </>
          ))}
          <RankBasis programmes={programmes} ranks={ranks} />
        </Card>
        <Card>
          {rows.map(({ label, getText }) => (
            <Column key={label} gap="xs" accessible>
              <AppText variant="small" color="secondaryText">
                {label}
              </AppText>
              {renderCells((programme) => (
                <AppText variant="label">{getText(programme) ?? MISSING_VALUE}</AppText>
              ))}
              <Divider />
            </Column>
          ))}
          <HistoryFootnotes years={programmes.flatMap(({ history }) => history)} />
          {renderCells((programme) => (
            <TextButton
              icon="close-circle"
              color="red"
              label={t("explore.comparison.remove")}
              onPress={() => setComparedProgrammes(toggleItem(programmes, programme))}
            />
          ))}
        </Card>
      </Column>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0 },
  topAligned: { alignItems: "flex-start" },
});
