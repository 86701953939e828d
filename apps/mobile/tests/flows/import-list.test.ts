import { screen } from "@testing-library/react-native";
import { getStringAsync } from "expo-clipboard";
import { Share } from "react-native";

import { listUniversityNames, openTab, pressButtons } from "../support/interactions";
import {
  BALANCED_PROGRAMME,
  BALANCED_UNIVERSITY,
  createSmallApi,
  RISKY_PROGRAMME,
  RISKY_UNIVERSITY,
  SAFE_PROGRAMME,
  SAFE_UNIVERSITY,
} from "../support/programmes";
import { renderApp } from "../support/render-app";
import { renderEditor } from "../support/render-editor";

async function pasteText(text) {
  await openTab("Lists");
  getStringAsync.mockResolvedValueOnce(text);
  await pressButtons("Import a list", "Paste from clipboard");
}

test("a shared list imports with the same programmes in the same order", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });
  await renderEditor([SAFE_PROGRAMME, RISKY_PROGRAMME, BALANCED_PROGRAMME]);
  await pressButtons("Share", "Back");

  await pasteText(share.mock.calls[0][0].message);
  await pressButtons("Save list");

  expect(screen.getByRole("heading", { name: "My list 1" })).toBeOnTheScreen();
  expect(listUniversityNames()).toEqual([SAFE_UNIVERSITY, RISKY_UNIVERSITY, BALANCED_UNIVERSITY]);
});

test.each([
  ["an unknown code", "999900001", "Not in the catalogue, so left out: 999900001"],
  ["a repeated code", "102200001 102200001", "Repeated, so taken once: 102200001"],
  ["no code", "call 05321234567", "There is no nine-digit programme code in this text."],
  ["an empty clipboard", "", "There is no text to paste. Copy it first."],
  ["too much text", "x".repeat(50_001), "That text is too long. Paste at most 50,000 characters."],
])("%s is reported before saving", async (_caseName, text, expected) => {
  await renderApp({ catalogueApi: createSmallApi() });

  await pasteText(text);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test("leaving with pasted codes asks first", async () => {
  await renderApp({ catalogueApi: createSmallApi() });
  await pasteText("102200001");

  await pressButtons("Back");

  expect(screen.getByText("Leave without saving?")).toBeOnTheScreen();
});
