import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { AppText } from "@/components/AppText";
import { Badge } from "@/components/Badge";
import { Card } from "@/components/Card";
import { FieldError } from "@/components/FieldError";
import { Column, Row } from "@/components/Stack";
import type { Subject } from "@/features/catalogue/types";
import { useFormatters } from "@/i18n/formatters";

import { calculateNet } from "../scoring";
import { useCalculationLabels } from "../use-calculation-labels";
import { CountStepper } from "./CountStepper";
import { type AnswerText, BLANK_ANSWER } from "./draft";
import type { DraftStore } from "./draft-store";
import { parseAnswer } from "./field-parsers";

const FIELDS = ["correct", "incorrect"] as const;

export function SubjectCard({ subject, draftStore }: { subject: Subject; draftStore: DraftStore }) {
  const { t } = useTranslation();
  const { formatDecimal } = useFormatters();
  const subjectName = useCalculationLabels().getSubjectName(subject);
  const { code, questionCount } = subject;
  const answerText = useStore(draftStore, (draft) => draft.answers[code] ?? BLANK_ANSWER);
  const { answer, error } = parseAnswer(answerText, questionCount);

  function changeField(field: keyof AnswerText, text: string) {
    draftStore.setState(({ answers }) => ({
      answers: { ...answers, [code]: { ...answerText, [field]: text } },
    }));
  }

  return (
    <Card>
      <Column gap="sm">
        <Row>
          <Column fill>
            <AppText variant="strong">
              {subjectName}
              {"  "}
              <AppText variant="small" color="secondaryText">
                {t("calculator.wizard.questionCount", { questionCount })}
              </AppText>
            </AppText>
          </Column>
          <Badge
            accent={answer ? "blue" : "red"}
            label={t("calculator.net", { net: formatDecimal(answer && calculateNet(answer)) })}
          />
        </Row>
        <Row>
          {FIELDS.map((field) => (
            <CountStepper
              key={field}
              caption={t(`calculator.${field}`)}
              label={`${subjectName}: ${t(`calculator.${field}`)}`}
              text={answerText[field]}
              maxCount={questionCount}
              isInvalid={error !== undefined}
              onChange={(text) => changeField(field, text)}
            />
          ))}
        </Row>
        {error && <FieldError message={t(`calculator.wizard.error.${error}`, { questionCount })} />}
      </Column>
    </Card>
  );
}
