import { calculateCountdown } from "./countdown";

const EXAM = { examDate: "2027-06-19T10:15:00+03:00", examEndDate: "2027-06-20T17:45:00+03:00" };

test.each([
  ["2027-06-09T05:00:00+03:00", { phase: "upcoming", dayCount: 10, hourCount: 5 }],
  ["2027-06-18T07:15:00Z", { phase: "upcoming", dayCount: 1, hourCount: 0 }],
  ["2027-06-18T10:16:00+03:00", { phase: "upcoming", dayCount: 0, hourCount: 23 }],
  ["2027-06-19T10:14:00+03:00", { phase: "upcoming", dayCount: 0, hourCount: 0 }],
  ["2027-06-19T10:15:00+03:00", { phase: "underWay" }],
  ["2027-06-20T17:44:00+03:00", { phase: "underWay" }],
  ["2027-06-20T17:45:00+03:00", { phase: "completed" }],
])("at %s the countdown is %j", (now, expected) => {
  expect(calculateCountdown(EXAM, new Date(now))).toEqual(expected);
});

test("is completed from examDate on when there is no examEndDate", () => {
  const { examDate } = EXAM;

  expect(calculateCountdown({ examDate }, new Date(examDate))).toEqual({ phase: "completed" });
});
