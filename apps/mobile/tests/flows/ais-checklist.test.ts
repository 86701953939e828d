import { screen } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";

import { enterText, listTexts, pressButtons, pressControl } from "../support/interactions";
import { SAFE_UNIVERSITY } from "../support/programmes";
import { renderEditor, restartEditor } from "../support/render-editor";

beforeEach(async () => {
  await renderEditor();
  await pressButtons("Show codes");
});

test("the codes are in list order", () => {
  expect(listTexts(/^\d{9}$/)).toEqual(["102200001", "103400001", "102900001"]);
});

test("tapping a code copies it", async () => {
  await pressButtons("103400001");

  expect(setStringAsync).toHaveBeenCalledWith("103400001");
});

test("a tick survives a restart", async () => {
  await pressControl("checkbox", "Entry 2 entered");

  await restartEditor();
  await pressButtons("Show codes");

  expect(screen.getByRole("checkbox", { name: "Entry 2 entered" })).toBeChecked();
});

test("only the entries that move lose their tick", async () => {
  for (const position of [1, 2, 3]) await pressControl("checkbox", `Entry ${position} entered`);

  await pressButtons("Back", SAFE_UNIVERSITY);
  await pressControl("radio", "2");
  await pressButtons("Show codes");

  expect(screen.getByText("1/3 entered")).toBeOnTheScreen();
});

test.each([
  ["102200001 103400001 102900001", "Everything matches"],
  ["102200001 102900001", "Missing in AİS: 103400001 (entry 2)"],
  ["102200001 103400001 102900001 999900001", "Not in your list: 999900001 (position 4 in AİS)"],
  [
    "103400001 102200001 102900001",
    /Misplaced: 102200001 is at position 2 in AİS and 1 in your list/,
  ],
])("the AİS summary %p is reported as %p", async (summary, expected) => {
  await pressButtons("Check against AİS");

  await enterText("Your AİS summary", summary);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});
