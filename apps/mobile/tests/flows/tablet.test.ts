import { screen } from "@testing-library/react-native";

import {
  pressHardwareBack,
  setWindowSize,
  TABLET_LANDSCAPE,
  TABLET_PORTRAIT,
} from "../support/device";
import { listUniversityNames, openProgramme, openTab, pressButtons } from "../support/interactions";
import { createSmallApi, SAFE_PROGRAMME, SAFE_UNIVERSITY } from "../support/programmes";
import { renderApp } from "../support/render-app";
import { buildList } from "../support/user-data";

beforeEach(async () => {
  setWindowSize(TABLET_LANDSCAPE);
  await renderApp({
    catalogueApi: createSmallApi(),
    lists: [buildList({ programmes: [SAFE_PROGRAMME] })],
  });
});

test("Explore shows the detail beside the search", async () => {
  await openProgramme(SAFE_PROGRAMME);

  expect(screen.getByLabelText("Department, university or code")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Add to list" })).toBeOnTheScreen();
});

test("Lists shows the first list's editor beside the lists", async () => {
  await openTab("Lists");

  expect(listUniversityNames()).toEqual([SAFE_UNIVERSITY]);
});

test("rotation keeps the search and the open programme", async () => {
  await openProgramme(SAFE_PROGRAMME);

  setWindowSize(TABLET_PORTRAIT);

  expect(screen.getByDisplayValue("102900001")).toBeOnTheScreen();
  expect(screen.getByLabelText("Copy code 102900001")).toBeOnTheScreen();
});

test("Android's back button returns to the previous page of the second pane", async () => {
  await pressButtons("City search", "Ankara", "Başkent Üniversitesi");

  pressHardwareBack();

  expect(screen.getByRole("heading", { name: "Ankara" })).toBeOnTheScreen();
});
