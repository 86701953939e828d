import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { Card, Divider } from "@/components/Card";
import { HeroBanner } from "@/components/HeroBanner";
import { SwitchRow } from "@/components/SwitchRow";
import { TextField } from "@/components/TextField";
import { useFormatters } from "@/i18n/formatters";

import { calculateDiplomaContribution } from "../scoring";
import type { DraftStore } from "./draft-store";
import { parseDiplomaGrade } from "./field-parsers";

/** The first keystrokes of a valid grade, which deserve no error yet. */
const GRADE_PREFIX_PATTERN = /^([15-9]|10)?$/;

export function DiplomaStep({ draftStore }: { draftStore: DraftStore }) {
  const { t } = useTranslation();
  const { formatDecimal } = useFormatters();
  const { diplomaGrade, placedLastYear } = useStore(draftStore);
  const grade = parseDiplomaGrade(diplomaGrade);
  const hasError = grade === null && !GRADE_PREFIX_PATTERN.test(diplomaGrade);
  return (
    <>
      <Card>
        <TextField
          label={t("calculator.wizard.diplomaGrade")}
          placeholder={t("calculator.wizard.diplomaGradeExample")}
          inputMode="decimal"
          maxLength={10}
          value={diplomaGrade}
          onChangeText={(text) => draftStore.setState({ diplomaGrade: text })}
          error={hasError ? t("calculator.wizard.error.diplomaGrade") : undefined}
        />
        <Divider />
        <SwitchRow
          title={t("calculator.wizard.placedLastYear")}
          description={t("calculator.wizard.placedLastYearHint")}
          value={placedLastYear}
          onChange={(value) => draftStore.setState({ placedLastYear: value })}
        />
      </Card>
      <HeroBanner
        caption={t("calculator.diplomaContribution")}
        footnote={t("calculator.wizard.contributionHint")}
      >
        +{formatDecimal(calculateDiplomaContribution(grade ?? 0, placedLastYear))}
      </HeroBanner>
    </>
  );
}
