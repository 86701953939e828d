import { screen } from "@testing-library/react-native";

import { openTab, pressControl } from "../support/interactions";
import { renderApp } from "../support/render-app";
import { buildCalculation } from "../support/user-data";

function buildMockExam(date, turkishCorrect) {
  return buildCalculation({
    createdAt: `${date}T12:00:00.000Z`,
    scoreTypes: ["TYT"],
    answers: { tyt_turkish: { correct: turkishCorrect, incorrect: 0 } },
  });
}

async function openNetTrend(calculations) {
  await renderApp({ calculations });
  await openTab("Scores");
  await pressControl("radio", "Net");
}

test("the chart's text equivalent lists the exams in date order", async () => {
  await openNetTrend([buildMockExam("2026-12-01", 25), buildMockExam("2026-10-01", 20)]);

  expect(screen.getByLabelText("1 Oct: 20.00; 1 Dec: 25.00")).toBeOnTheScreen();
});

test.each([
  [25, "Up 5.00 nets since the previous exam"],
  [18, "Down 2.00 nets since the previous exam"],
  [20, "No change since the previous exam"],
])("going from 20 to %d nets reads %p", async (latestCorrect, expected) => {
  await openNetTrend([buildMockExam("2026-10-01", 20), buildMockExam("2026-12-01", latestCorrect)]);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test("one exam shows when the chart will appear", async () => {
  await openNetTrend([buildMockExam("2026-10-01", 20)]);

  expect(screen.getByText(/appears after one more exam/)).toBeOnTheScreen();
});
