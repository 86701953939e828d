import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, render, screen } from "@testing-library/react-native";

import { App } from "@/App";
import { FORMATTERS } from "@/i18n/formatters";

import {
  enterText,
  listUniversityNames,
  openList,
  openProgramme,
  openRobotSuggestions,
  openTab,
  pressButtons,
} from "../support/interactions";
import { createSmallApi, SAFE_PROGRAMME, SAFE_UNIVERSITY } from "../support/programmes";
import { listStorageKeys, renderApp, seedUserData } from "../support/render-app";
import { buildList } from "../support/user-data";

/** Both taps land before React renders again, as they do when the JavaScript thread is busy. */
async function doubleTapButton(name) {
  const button = await screen.findByRole("button", { name });
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}

test("a double tap on Calculate saves one calculation", async () => {
  await renderApp();
  await pressButtons("Calculator", "Next", "Next");
  await enterText("Diploma grade (50–100)", "80");
  await pressButtons("Next");

  await doubleTapButton("Calculate");

  expect(await listStorageKeys("siram:user:calculation:")).toHaveLength(1);
});

test("a double tap on Save list saves one list", async () => {
  await renderApp();
  await openRobotSuggestions("50000", "Balanced");
  await pressButtons("Add all (24)", "Next");

  await doubleTapButton("Save list");

  expect(await listStorageKeys("siram:user:list:")).toHaveLength(1);
});

test("a double tap on a list in the Add to list sheet adds one entry", async () => {
  await renderApp({ catalogueApi: createSmallApi(), lists: [buildList()] });
  await openProgramme(SAFE_PROGRAMME);
  await pressButtons("Add to list");

  await doubleTapButton("Test list");
  await pressButtons("Back");
  await openList();

  expect(listUniversityNames()).toEqual([SAFE_UNIVERSITY]);
});

describe.each([
  ["is corrupt", '{"schemaVersion":1,"data":{"na'],
  ["has a newer schema version", JSON.stringify({ schemaVersion: 2, data: buildList() })],
])("when one saved list %s", (_caseName, storedText) => {
  beforeEach(async () => {
    await AsyncStorage.setItem("siram:user:list:unreadable", storedText);
    await renderApp({ lists: [buildList()] });
  });

  test("Home tells the user", () => {
    expect(screen.getByText(/^Some saved data could not be opened/)).toBeOnTheScreen();
  });

  test("the other list still loads", () => {
    expect(screen.getByText("1 list")).toBeOnTheScreen();
  });
});

test("a write that fails on a full device is saved by the toast's retry", async () => {
  await renderApp();
  await openTab("Lists");
  AsyncStorage.setItem.mockRejectedValueOnce(new Error("database or disk is full"));

  await pressButtons("New list", "Save", "Try again");

  expect(await listStorageKeys("siram:user:list:")).toHaveLength(1);
});

test("storage that fails at launch opens whole on a retry", async () => {
  await seedUserData({ lists: [buildList()] });
  AsyncStorage.getAllKeys.mockRejectedValueOnce(new Error("database is locked"));
  render(<App catalogueApi={createSmallApi()} />);

  await pressButtons("Try again");

  expect(await screen.findByText("1 list")).toBeOnTheScreen();
});

test("a screen that crashes offers a way back to Home", async () => {
  await renderApp();
  jest.spyOn(console, "error").mockImplementation(() => undefined);
  jest.spyOn(FORMATTERS.en, "formatDateTime").mockImplementation(() => {
    throw new RangeError("Invalid time value");
  });
  await openTab("Settings");

  await pressButtons("Back to Home");

  expect(screen.getByRole("heading", { name: "Sıram" })).toBeOnTheScreen();
});
