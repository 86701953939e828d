import { FORMATTERS } from "./formatters";

test.each([
  ["tr", "formatInteger", 49088, "49.088"],
  ["en", "formatInteger", 49088, "49,088"],
  ["tr", "formatDecimal", 465.468, "465,47"],
  ["en", "formatDecimal", 28, "28.00"],
  ["tr", "formatPercent", 0.78, "%78"],
  ["en", "formatPercent", 0.78, "78%"],
  ["tr", "formatWeekdayDate", "2027-06-19T12:00:00", "19 Haziran Cumartesi"],
  ["en", "formatWeekdayDate", "2027-06-19T12:00:00", "Saturday 19 June"],
])("%s %s formats %p as %p", (language, formatterName, value, expected) => {
  expect(FORMATTERS[language][formatterName](value)).toBe(expected);
});

test("formats a missing number as a dash", () => {
  expect(FORMATTERS.tr.formatInteger(null)).toBe("–");
});
