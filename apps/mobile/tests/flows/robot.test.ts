import { screen } from "@testing-library/react-native";

import {
  enterText,
  listUniversityNames,
  openRobotFilters,
  openRobotSuggestions,
  pressButtons,
  pressControl,
} from "../support/interactions";
import {
  BALANCED_UNIVERSITY,
  createSmallApi,
  RANKED_PROGRAMMES,
  RISKY_UNIVERSITY,
  SAFE_PROGRAMME,
  SAFE_UNIVERSITY,
} from "../support/programmes";
import { renderApp } from "../support/render-app";
import { buildList } from "../support/user-data";

const options = { catalogueApi: createSmallApi({ programmes: RANKED_PROGRAMMES }) };

test("saves only the selected suggestions, most selective first", async () => {
  await renderApp(options);
  await openRobotSuggestions("50000", "Balanced");

  await pressControl("checkbox", `${SAFE_UNIVERSITY} – Matematik`);
  await pressControl("checkbox", `${RISKY_UNIVERSITY} – Matematik`);
  await pressButtons("Next", "Save list");

  expect(listUniversityNames()).toEqual([RISKY_UNIVERSITY, SAFE_UNIVERSITY]);
});

test("appends to an existing list without reordering or repeating its entries", async () => {
  await renderApp({ ...options, lists: [buildList({ programmes: [SAFE_PROGRAMME] })] });
  await openRobotSuggestions("50000", "Balanced");

  await pressButtons("Add all (3)", "Next", "Add to an existing list", "Test list");

  expect(listUniversityNames()).toEqual([SAFE_UNIVERSITY, RISKY_UNIVERSITY, BALANCED_UNIVERSITY]);
});

test("names the filter that empties a band", async () => {
  await renderApp(options);
  await openRobotFilters("50000", "Risk-free");

  await pressButtons("Cities");
  await pressControl("checkbox", "İzmir");
  await pressButtons("Done (1)", "Next");

  expect(screen.getByText(/loosen the “Cities” filter/)).toBeOnTheScreen();
});

test("Show all lists more than a band's suggestions", async () => {
  await renderApp();
  await openRobotSuggestions("50000", "Risk-free");

  await pressButtons(/^Show all/);

  expect(screen.getAllByRole("checkbox").length).toBeGreaterThan(24);
});

test("an invalid rank disables Next", async () => {
  await renderApp(options);
  await pressButtons("Robot");

  await enterText("SAY rank", "12,5");

  expect(screen.getByRole("button", { name: "Next" })).toBeDisabled();
});

test("closing with input asks first", async () => {
  await renderApp(options);
  await openRobotFilters("50000", "Safe");

  await pressButtons("Close");

  expect(screen.getByText("Leave without saving?")).toBeOnTheScreen();
});

test("a list without ranks takes the typed rank with the suggestions", async () => {
  await renderApp({ ...options, lists: [buildList({ ranks: {} })] });
  await openRobotSuggestions("50000", "Balanced");

  await pressButtons("Add all (3)", "Next", "Add to an existing list", "Test list");

  expect(screen.getByText("Your rank: SAY 50,000 (typed in)")).toBeOnTheScreen();
});

test("changing to risk-free drops the selected programmes that are not risk-free", async () => {
  await renderApp(options);
  await openRobotSuggestions("50000", "Balanced");
  await pressButtons("Add all (3)", "Back", "Back");

  await pressControl("radio", "Risk-free");
  await pressButtons("Next", "Next", "Next");

  expect(listUniversityNames()).toEqual([SAFE_UNIVERSITY]);
});
