import { screen } from "@testing-library/react-native";

import { FORMATTERS } from "@/i18n/formatters";

import { pressHardwareBack } from "../support/device";
import {
  enterAnswer,
  listTexts,
  openTab,
  pressButtons,
  pressControl,
} from "../support/interactions";
import { renderApp } from "../support/render-app";
import { buildCalculation } from "../support/user-data";

describe("the wizard", () => {
  beforeEach(async () => {
    await renderApp();
    await pressButtons("Calculator");
  });

  test("a stepper's plus button adds one answer", async () => {
    await pressButtons("Turkish: Correct, increase");

    expect(screen.getByText("1.00 net")).toBeOnTheScreen();
  });

  test("a stepper tap renders only its own card and the total again", async () => {
    await enterAnswer("Science", 10, 0);
    const formatDecimal = jest.spyOn(FORMATTERS.en, "formatDecimal");

    await pressButtons("Turkish: Correct, increase");

    // Every card and the total format one net a render.
    expect(formatDecimal.mock.calls).toEqual([[1], [11]]);
  });

  test("a negative count gets an inline error", async () => {
    await enterAnswer("Turkish", -5, 0);

    expect(screen.getByText("Enter a whole number, 0 or more.")).toBeOnTheScreen();
  });

  test("TYT alone skips the field tests", async () => {
    await pressControl("checkbox", "TYT");
    await pressControl("checkbox", "SAY");

    await pressButtons("Next");

    expect(screen.getByText("Your diploma grade")).toBeOnTheScreen();
  });

  test("DİL adds the language test", async () => {
    await pressControl("checkbox", "DİL");

    await pressButtons("Next", "Next");

    expect(screen.getByLabelText("Foreign Language: Correct")).toBeOnTheScreen();
  });

  test("Android's back button returns to the previous step", async () => {
    await pressButtons("Next");

    pressHardwareBack();

    expect(screen.getByText("How did TYT go?")).toBeOnTheScreen();
  });
});

describe("with a saved calculation", () => {
  beforeEach(() =>
    renderApp({ calculations: [buildCalculation({ name: "Mock 1", diplomaGrade: 85 })] }),
  );

  test("a new calculation starts with its diploma grade", async () => {
    await pressButtons("Calculator", "Next", "Next");

    expect(screen.getByLabelText("Diploma grade (50–100)")).toHaveDisplayValue("85");
  });

  test("Recalculate opens the wizard with its answers", async () => {
    await pressButtons("Your latest calculation", "Recalculate");

    expect(screen.getByLabelText("Turkish: Correct")).toHaveDisplayValue("31");
  });

  test("Use in robot starts from the score type on screen", async () => {
    await pressButtons("Your latest calculation");
    await pressControl("radio", "EA");

    await pressButtons("Use in robot");

    expect(screen.getByText("EA rank")).toBeOnTheScreen();
  });

  test("Results shows the rank of the same nets in an earlier year", async () => {
    await pressButtons("Your latest calculation");

    expect(listTexts(/^202\d$/)).toEqual(["2026", "2025"]);
  });

  test("Results shows the points that one more net is worth", async () => {
    await pressButtons("Your latest calculation");

    expect(screen.getByText("+3.02")).toBeOnTheScreen();
  });

  test("Delete on Results removes it", async () => {
    await pressButtons("Your latest calculation", "Delete");

    expect(screen.getByText("No calculation yet – start the wizard")).toBeOnTheScreen();
  });

  test("Undo restores it after a deletion in the history", async () => {
    await openTab("Scores");

    await pressButtons("Delete", "Undo");

    expect(screen.getByText("Mock 1")).toBeOnTheScreen();
  });
});
