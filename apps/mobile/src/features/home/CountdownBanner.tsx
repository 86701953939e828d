import { getYear } from "date-fns/getYear";
import { useTranslation } from "react-i18next";
import { StyleSheet, Text } from "react-native";

import { HeroBanner } from "@/components/HeroBanner";
import type { ExamConfig } from "@/features/catalogue/types";
import { useFormatters } from "@/i18n/formatters";
import { typography } from "@/theme";

import { calculateCountdown } from "./countdown";
import { useCurrentTime } from "./use-current-time";

export function CountdownBanner({ examConfig }: { examConfig: ExamConfig }) {
  const { t } = useTranslation();
  const { formatWeekdayDate } = useFormatters();
  const countdown = calculateCountdown(examConfig, useCurrentTime());
  const year = getYear(examConfig.examDate);

  if (countdown.phase !== "upcoming") {
    return (
      <HeroBanner
        variant="message"
        caption={t("home.countdown.exam", { year })}
        footnote={t(`home.countdown.${countdown.phase}Message`)}
      >
        {t(`home.countdown.${countdown.phase}`)}
      </HeroBanner>
    );
  }

  const { dayCount, hourCount } = countdown;
  return (
    <HeroBanner
      caption={t("home.countdown.upcoming", { year })}
      footnote={formatWeekdayDate(examConfig.examDate)}
    >
      {dayCount}
      <Unit text={t("home.countdown.day", { count: dayCount })} />
      {hourCount}
      <Unit text={t("home.countdown.hour", { count: hourCount })} />
    </HeroBanner>
  );
}

// A plain Text inherits the figure's line height; a smaller one of its own would clip the digits.
function Unit({ text }: { text: string }) {
  return <Text style={styles.unit}>{`\u00a0${text}  `}</Text>;
}

const styles = StyleSheet.create({
  unit: { fontSize: typography.subheading.fontSize },
});
