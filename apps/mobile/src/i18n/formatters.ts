import { format } from "date-fns/format";
import { enGB } from "date-fns/locale/en-GB";
import { tr } from "date-fns/locale/tr";

import { type Language, useLanguage } from ".";

export const MISSING_VALUE = "–";

const DATE_LOCALES = { en: enGB, tr };

function createFormatters(language: Language) {
  function createNumberFormatter(options: Intl.NumberFormatOptions) {
    const numberFormat = new Intl.NumberFormat(language, options);
    return (value: number | null | undefined) =>
      typeof value === "number" ? numberFormat.format(value) : MISSING_VALUE;
  }

  function createDateFormatter(pattern: string) {
    return (date: string | number | Date) =>
      format(date, pattern, { locale: DATE_LOCALES[language] });
  }

  return {
    formatInteger: createNumberFormatter({ maximumFractionDigits: 0 }),
    formatDecimal: createNumberFormatter({ minimumFractionDigits: 2, maximumFractionDigits: 2 }),
    /** Takes a fraction: 0.78 is 78%. */
    formatPercent: createNumberFormatter({ style: "percent" }),
    formatShortDate: createDateFormatter("d MMM"),
    formatDate: createDateFormatter("d MMMM yyyy"),
    formatDateTime: createDateFormatter("d MMM yyyy, HH:mm"),
    formatWeekdayDate: createDateFormatter(language === "tr" ? "d MMMM EEEE" : "EEEE d MMMM"),
  };
}

type Formatters = ReturnType<typeof createFormatters>;

export const FORMATTERS = { en: createFormatters("en"), tr: createFormatters("tr") };

export function useFormatters(): Formatters {
  return FORMATTERS[useLanguage()];
}
