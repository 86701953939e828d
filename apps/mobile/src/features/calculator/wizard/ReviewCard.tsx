import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { Badge } from "@/components/Badge";
import { Card } from "@/components/Card";
import { Row } from "@/components/Stack";
import { TextField } from "@/components/TextField";
import { ScoreTypeBadge } from "@/features/catalogue/ScoreTypeBadge";
import { useFormatters } from "@/i18n/formatters";

import type { DraftStore } from "./draft-store";
import { parseDiplomaGrade } from "./field-parsers";

const MAX_NAME_LENGTH = 40;

export function ReviewCard({ draftStore }: { draftStore: DraftStore }) {
  const { t } = useTranslation();
  const { formatDecimal } = useFormatters();
  const draft = useStore(draftStore);
  const grade = formatDecimal(parseDiplomaGrade(draft.diplomaGrade));
  return (
    <Card>
      <TextField
        label={t("calculator.wizard.name")}
        placeholder={t("calculator.wizard.nameExample")}
        maxLength={MAX_NAME_LENGTH}
        value={draft.name}
        onChangeText={(name) => draftStore.setState({ name })}
      />
      <Row wrap>
        {draft.scoreTypes.map((scoreType) => (
          <ScoreTypeBadge key={scoreType} scoreType={scoreType} />
        ))}
        <Badge icon="school" label={t("calculator.wizard.gradeSummary", { grade })} />
        {draft.placedLastYear && (
          <Badge accent="amber" label={t("calculator.wizard.placedLastYear")} />
        )}
      </Row>
    </Card>
  );
}
