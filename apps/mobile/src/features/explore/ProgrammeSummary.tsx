import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Column, Row } from "@/components/Stack";
import type { Assessment } from "@/features/admission/assessment";
import { AssessmentLine } from "@/features/admission/AssessmentLine";
import { RestrictionBadges } from "@/features/admission/RestrictionBadges";
import { type Catalogue, getLatestYear, getUniversity } from "@/features/catalogue/catalogue";
import type { Programme } from "@/features/catalogue/types";
import { spacing } from "@/theme";

import { useProgrammeLabels } from "./use-programme-labels";

interface ProgrammeSummaryProps {
  catalogue: Catalogue;
  programme: Programme;
  assessment: Assessment;
  /** Leaves room beside the names for a control that the parent places there. */
  trailingWidth?: number;
}

/** A programme with its risk and cut-off, as the robot and the lists show it. */
export function ProgrammeSummary({
  catalogue,
  programme,
  assessment,
  trailingWidth,
}: ProgrammeSummaryProps) {
  const { t } = useTranslation();
  const { formatProgrammeSummary, formatMinRank } = useProgrammeLabels(catalogue);
  const latestYear = getLatestYear(programme);
  return (
    <Column gap="xs">
      <Column style={{ paddingRight: trailingWidth }}>
        <AppText variant="strong">{getUniversity(catalogue, programme).name}</AppText>
        <AppText>{programme.name}</AppText>
        <AppText variant="caption" color="secondaryText">
          {formatProgrammeSummary(programme, { isNameShown: true })}
        </AppText>
      </Column>
      <RestrictionBadges programme={programme} />
      <Row wrap style={styles.figures}>
        <AssessmentLine assessment={assessment} />
        {latestYear?.minRank && (
          <AppText variant="small" color="secondaryText" style={styles.cutoff}>
            {t("explore.cutoff", { scoreType: t(`catalogue.scoreType.${programme.scoreType}`) })}{" "}
            <AppText variant="badge">{formatMinRank(latestYear)}</AppText>
          </AppText>
        )}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  figures: { rowGap: spacing.xxs },
  cutoff: { marginLeft: "auto" },
});
