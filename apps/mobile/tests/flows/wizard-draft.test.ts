import { screen } from "@testing-library/react-native";

import { enterAnswer, enterText, finishCalculator, pressButtons } from "../support/interactions";
import { renderApp, restartApp } from "../support/render-app";
import { buildCalculation } from "../support/user-data";

beforeEach(async () => {
  await renderApp({ calculations: [buildCalculation({ createdAt: "2026-10-01T09:00:00.000Z" })] });
  await pressButtons("Calculator");
  await enterAnswer("Turkish", 30, 8);
});

test("a draft survives a restart", async () => {
  await restartApp();

  await pressButtons("Calculator");

  expect(screen.getByText("28.00 net")).toBeOnTheScreen();
});

test("a draft reopens on the step where it was closed", async () => {
  await pressButtons("Next", "Close", "Calculator");

  expect(screen.getByText("Now AYT")).toBeOnTheScreen();
});

test("Start over clears the draft after a confirmation", async () => {
  await pressButtons("Close", "Calculator", "Start over", "Delete");

  expect(screen.getByLabelText("Turkish: Correct")).toHaveDisplayValue("");
});

test("Recalculate asks before it replaces a draft", async () => {
  await pressButtons("Close", "Your latest calculation", "Recalculate");

  expect(screen.getByText("Delete your draft?")).toBeOnTheScreen();
});

test("calculating clears the draft", async () => {
  await finishCalculator("80");

  await pressButtons("Back", "Calculator");

  expect(screen.getByLabelText("Turkish: Correct")).toHaveDisplayValue("");
});

test("a calculation takes the name given in the review step", async () => {
  await pressButtons("Next", "Next", "Next");
  await enterText("Name (optional)", " 3. deneme ");

  await pressButtons("Calculate");

  expect(screen.getByRole("heading", { name: "3. deneme" })).toBeOnTheScreen();
});
