import { fireEventAsync, screen } from "@testing-library/react-native";

import { enterText, openList, pressButtons, searchDepartment } from "../support/interactions";
import { createSmallApi, RANKED_PROGRAMMES } from "../support/programmes";
import { renderApp } from "../support/render-app";
import { buildCalculation, buildList } from "../support/user-data";

beforeEach(async () => {
  await renderApp({
    catalogueApi: createSmallApi(),
    calculations: [buildCalculation()],
    lists: [buildList({ programmes: RANKED_PROGRAMMES })],
  });
  await pressButtons("Official ranks");
  await enterText("SAY rank", "12.000");
});

test("an invalid rank disables Save", async () => {
  await enterText("EA rank", "12,5");

  expect(screen.getByRole("button", { name: "Save" })).toBeDisabled();
});

test("the robot starts from the official ranks", async () => {
  await pressButtons("Save", "Robot");

  expect(screen.getByRole("radio", { name: "Official ranks" })).toBeChecked();
});

test("Explore uses the official rank instead of the estimate", async () => {
  await pressButtons("Save");

  await searchDepartment("Matematik");

  expect(screen.getByText("Your rank: SAY 12,000 (official)")).toBeOnTheScreen();
});

test("an existing list keeps its own rank", async () => {
  await pressButtons("Save");

  await openList();

  expect(screen.getByText("Your rank: SAY 50,000 (typed in)")).toBeOnTheScreen();
});

test("an existing list switches to the official rank in one tap", async () => {
  await pressButtons("Save");
  await openList();

  await pressButtons("Use official ranks");

  expect(screen.getByText("Your rank: SAY 12,000 (official)")).toBeOnTheScreen();
});

test("Android's back button asks first, and Cancel keeps the typed rank", async () => {
  await fireEventAsync(screen.getByLabelText("SAY rank"), "requestClose");

  await pressButtons("Cancel");

  expect(screen.getByLabelText("SAY rank")).toHaveDisplayValue("12.000");
});
