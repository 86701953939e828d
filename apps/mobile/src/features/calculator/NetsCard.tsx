import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { SegmentBar } from "@/components/SegmentBar";
import { Column, Row } from "@/components/Stack";
import type { Subject } from "@/features/catalogue/types";
import { useFormatters } from "@/i18n/formatters";
import { groupBy } from "@/lib/arrays";

import type { Answer, Calculation } from "./calculation";
import { calculateNet } from "./scoring";
import { useCalculationLabels } from "./use-calculation-labels";

export function NetsCard({
  subjects,
  answers,
}: {
  subjects: Subject[];
  answers: Calculation["answers"];
}) {
  const { t } = useTranslation();
  const rows = subjects.flatMap((subject) => {
    const answer = answers[subject.code];
    return answer ? [{ subject, answer }] : [];
  });
  return (
    <Card title={t("calculator.yourNets")}>
      {[...groupBy(rows, ({ subject }) => subject.session)].map(([session, sessionRows]) => (
        <Column key={session} gap="sm">
          <AppText variant="small" color="secondaryText">
            {session}
          </AppText>
          {sessionRows.map((row) => (
            <NetRow key={row.subject.code} {...row} />
          ))}
        </Column>
      ))}
    </Card>
  );
}

function NetRow({ subject, answer }: { subject: Subject; answer: Answer }) {
  const { t } = useTranslation();
  const { formatDecimal } = useFormatters();
  const { getSubjectName } = useCalculationLabels();
  return (
    <Column gap="xs" accessible>
      <Row wrap gap="xxs">
        <AppText>{getSubjectName(subject)}</AppText>
        <Row style={styles.figures}>
          <AppText variant="small" color="secondaryText">
            {t("calculator.answerCounts", answer)}
          </AppText>
          <AppText variant="strong">{formatDecimal(calculateNet(answer))}</AppText>
        </Row>
      </Row>
      <SegmentBar
        total={subject.questionCount}
        segments={[
          { accent: "green", value: answer.correct },
          { accent: "red", value: answer.incorrect },
        ]}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  figures: { marginLeft: "auto" },
});
