import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/AppText";
import { Column, Row } from "@/components/Stack";
import { Touchable } from "@/components/Touchable";
import { assessProgramme } from "@/features/admission/assessment";
import { AssessmentLine } from "@/features/admission/AssessmentLine";
import { RestrictionBadges } from "@/features/admission/RestrictionBadges";
import type { CandidateRanks } from "@/features/candidate/ranks";
import { type Catalogue, getLatestYear, getUniversity } from "@/features/catalogue/catalogue";
import type { Programme } from "@/features/catalogue/types";
import { useFormatters } from "@/i18n/formatters";
import { joinDetails } from "@/lib/text";
import {
  borderWidth,
  createStylesHook,
  MAX_FIGURE_FONT_SCALE,
  radius,
  spacing,
  useWindowClass,
} from "@/theme";

import { isLastAdmittedScore, useProgrammeLabels } from "../use-programme-labels";

export const RANK_COLUMN_WIDTH = 72;

/** What the screen around a table decides about its rows. */
export interface RowOptions {
  ranks: CandidateRanks;
  selectedCode?: string;
  onOpenProgramme: (programmeCode: string) => void;
  renderAction?: (programme: Programme) => ReactNode;
}

/** The names that a row shows: those that differ between the rows of its table. */
export type RowTitle = "university" | "programme" | "both";

interface ProgrammeTableRowProps extends RowOptions {
  catalogue: Catalogue;
  programme: Programme;
  rowTitle: RowTitle;
  isLast: boolean;
}

export function ProgrammeTableRow({
  catalogue,
  programme,
  rowTitle,
  isLast,
  ranks,
  selectedCode,
  onOpenProgramme,
  renderAction,
}: ProgrammeTableRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatInteger } = useFormatters();
  const { formatProgrammeSummary } = useProgrammeLabels(catalogue);
  const latestYear = getLatestYear(programme);
  const assessment = assessProgramme(programme, ranks[programme.scoreType]?.rank);
  const quotaText = latestYear
    ? t("explore.table.quota", {
        quota: formatInteger(latestYear.quota),
        filled: formatInteger(latestYear.filled),
      })
    : t("explore.table.noHistory");

  return (
    <Row
      style={[
        styles.row,
        isLast && styles.lastRow,
        programme.code === selectedCode && styles.selectedRow,
      ]}
    >
      <Touchable onPress={() => onOpenProgramme(programme.code)} style={styles.content}>
        <Row>
          <Column fill>
            <AppText variant="strong">
              {rowTitle === "university"
                ? getUniversity(catalogue, programme).name
                : programme.name}
            </AppText>
          </Column>
          <Cutoff
            catalogue={catalogue}
            programme={programme}
            hasAction={renderAction !== undefined}
          />
        </Row>
        {rowTitle === "both" && <AppText>{getUniversity(catalogue, programme).name}</AppText>}
        <AppText variant="caption" color="secondaryText">
          {formatProgrammeSummary(programme, { isNameShown: rowTitle !== "university" })}
        </AppText>
        <AppText variant="caption" color="secondaryText">
          {joinDetails([t(`catalogue.scoreType.${programme.scoreType}`), quotaText])}
        </AppText>
        <RestrictionBadges programme={programme} />
        {assessment.status !== "rankNeeded" && (
          <Row wrap>
            <AssessmentLine assessment={assessment} />
          </Row>
        )}
      </Touchable>
      {renderAction?.(programme)}
    </Row>
  );
}

type CutoffProps = Pick<ProgrammeTableRowProps, "catalogue" | "programme"> & { hasAction: boolean };

function Cutoff({ catalogue, programme, hasAction }: CutoffProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDecimal } = useFormatters();
  const { formatMinRank } = useProgrammeLabels(catalogue);
  const isStacked = useWindowClass().isCompact || hasAction;
  const latestYear = getLatestYear(programme);
  return (
    <View style={isStacked ? styles.stackedFigures : styles.figures}>
      <View>
        <AppText variant="label" align="right" maxFontSizeMultiplier={MAX_FIGURE_FONT_SCALE}>
          {formatDecimal(latestYear?.minScore)}
        </AppText>
        {latestYear && isLastAdmittedScore(latestYear) && (
          <AppText
            variant="small"
            color="secondaryText"
            align="right"
            maxFontSizeMultiplier={MAX_FIGURE_FONT_SCALE}
          >
            {t("explore.table.lastAdmitted")}
          </AppText>
        )}
      </View>
      <AppText
        variant={latestYear?.minRank ? "strong" : "badge"}
        align="right"
        maxFontSizeMultiplier={MAX_FIGURE_FONT_SCALE}
        style={styles.rank}
      >
        {formatMinRank(latestYear)}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    paddingHorizontal: spacing.md,
    backgroundColor: colors.surface,
    borderWidth: borderWidth.outline,
    borderBottomWidth: 0,
    borderColor: colors.border,
    borderTopColor: colors.muted,
  },
  lastRow: {
    borderBottomWidth: borderWidth.edge,
    borderBottomColor: colors.edge,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  selectedRow: { backgroundColor: colors.accents.blue.tint },
  content: { flex: 1, gap: spacing.xxs, paddingVertical: spacing.md },
  figures: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  stackedFigures: { alignItems: "flex-end" },
  rank: { minWidth: RANK_COLUMN_WIDTH },
}));
