import { fireEventAsync, screen } from "@testing-library/react-native";

import { FakeCatalogueApi } from "../../dev/fake-catalogue-api";
import { buildCatalogue, buildCatalogueDocument } from "../../dev/fixtures";
import { createFailingApi } from "../support/catalogue-harness";
import { setConnected } from "../support/device";
import {
  enterAnswer,
  finishCalculator,
  listTexts,
  listUniversityNames,
  openList,
  openProgramme,
  openRobotSuggestions,
  openTab,
  pressButtons,
  pressControl,
  searchDepartment,
} from "../support/interactions";
import {
  BALANCED_UNIVERSITY,
  createSmallApi,
  RANKED_PROGRAMMES,
  RISKY_UNIVERSITY,
  SAFE_UNIVERSITY,
} from "../support/programmes";
import { renderApp, restartApp } from "../support/render-app";
import { buildCalculation, buildList } from "../support/user-data";

const { programmes, programmesByDepartment } = buildCatalogue();

test("1: a fresh install downloads the catalogue and shows the countdown and empty state", async () => {
  const examDate = new Date(Date.now() + (10 * 24 + 5.5) * 3_600_000).toISOString();
  const document = buildCatalogueDocument({ examConfig: { examDate, examEndDate: undefined } });

  await renderApp({ catalogueApi: new FakeCatalogueApi(document) });

  expect(screen.getByText("10 days 5 hours")).toBeOnTheScreen();
  expect(screen.getByText("No calculation yet – start the wizard")).toBeOnTheScreen();
});

test("2: 30 correct and 8 incorrect in Turkish is a net of 28.00", async () => {
  await renderApp();
  await pressButtons("Calculator");

  await enterAnswer("Turkish", 30, 8);

  expect(screen.getByText("28.00 net")).toBeOnTheScreen();
});

test("3: 35 correct and 10 incorrect of 40 questions disables Next with a limit error", async () => {
  await renderApp();
  await pressButtons("Calculator");

  await enterAnswer("Turkish", 35, 10);

  expect(screen.getByRole("button", { name: "Next" })).toBeDisabled();
  expect(screen.getByText("Correct and incorrect together cannot exceed 40.")).toBeOnTheScreen();
});

test("4: diploma 80 adds 48.00 to the raw score, and the rank shows without another tap", async () => {
  await renderApp();
  await pressButtons("Calculator");
  await enterAnswer("Turkish", 30, 8);

  await finishCalculator("80");

  // 150.678482 + 28 × 2.7138
  expect(screen.getByText("226.66")).toBeOnTheScreen();
  expect(screen.getByText("274.66")).toBeOnTheScreen();
  expect(screen.getByText(/^[\d,]+ – [\d,]+ · 2026 data$/)).toBeOnTheScreen();
});

test("5: a basic-test raw score below 150 makes every type not eligible, with no rank", async () => {
  await renderApp();
  await pressButtons("Calculator");
  await enterAnswer("Turkish", 1, 0);
  await enterAnswer("Basic Mathematics", 0, 8);

  await finishCalculator("80");

  expect(screen.getAllByText("Not eligible: TYT raw score is below 150")).toHaveLength(5);
  expect(screen.queryByText(/· 2026 data$/)).not.toBeOnTheScreen();
});

test("6: every risk-free suggestion for rank 50,000 has a cut-off of 62,500 or more", async () => {
  await renderApp();

  await openRobotSuggestions("50,000", "Risk-free");

  const cutoffs = listTexts(/^SAY cut-off/).map((text) => Number(text.replace(/\D/g, "")));
  expect(cutoffs).toHaveLength(24);
  expect(Math.min(...cutoffs)).toBeGreaterThanOrEqual(62_500);
});

test("7: adding to a list of 24 shows an error and keeps the count at 24", async () => {
  await renderApp({ lists: [buildList({ programmes: programmes.slice(0, 24) })] });
  await openProgramme(programmes[24]);

  await pressButtons("Add to list", "Test list");

  expect(screen.getByText(/A list holds at most 24 programmes/)).toBeOnTheScreen();
  expect(screen.getByText("24/24 preferences")).toBeOnTheScreen();
});

test("8: entry 5 dragged to position 1 stays there when the list is reopened", async () => {
  const onePerUniversity = programmesByDepartment
    .get("Hemşirelik")
    .filter((_, index) => index % 2 === 0);
  await renderApp({ lists: [buildList({ programmes: onePerUniversity.slice(0, 5) })] });
  await openList();

  // The gesture needs native layout, so the browser test performs it; this is its result.
  await fireEventAsync(screen.getByLabelText("Drag entry 5"), "dragEnd", { from: 4, to: 0 });
  await restartApp();
  await openList();

  expect(listUniversityNames()).toEqual([
    "Ege Üniversitesi",
    "Anadolu Üniversitesi",
    "Ankara Üniversitesi",
    "Boğaziçi Üniversitesi",
    "Çukurova Üniversitesi",
  ]);
});

test('9: a search for "Law" lists universities with minimum scores, sortable by rank', async () => {
  const lawProgrammes = RANKED_PROGRAMMES.map((programme) => ({
    ...programme,
    name: "Hukuk",
    department: "Hukuk",
  }));
  await renderApp({ catalogueApi: createSmallApi({ programmes: lawProgrammes }) });

  await searchDepartment("Law");
  await pressButtons("Sort by rank");

  expect(listUniversityNames()).toEqual([SAFE_UNIVERSITY, BALANCED_UNIVERSITY, RISKY_UNIVERSITY]);
  expect(listTexts(/^\d{3}\.\d\d$/)).toEqual(["420.00", "466.00", "490.00"]);
});

test('10: the city "Ankara" lists only the universities in Ankara', async () => {
  await renderApp();

  await pressButtons("City search", "Ankara");

  expect(listUniversityNames()).toEqual([
    "Ankara Üniversitesi",
    "Başkent Üniversitesi",
    "Orta Doğu Teknik Üniversitesi",
  ]);
});

describe("11: in airplane mode after a sync", () => {
  beforeEach(async () => {
    await renderApp();
    setConnected(false);
    await restartApp({ catalogueApi: createFailingApi() });
    await pressButtons("Dismiss message");
  });

  test("department search works", async () => {
    await searchDepartment("Law");

    expect(screen.getByText("25 programmes")).toBeOnTheScreen();
  });

  test("the robot works", async () => {
    await openRobotSuggestions("50000", "Balanced");

    expect(screen.getByRole("button", { name: "Add all (24)" })).toBeOnTheScreen();
  });

  test("an update check shows a toast and keeps the old data", async () => {
    await openTab("Settings");

    await pressButtons("Check for update");

    expect(await screen.findByText(/^Could not update/)).toBeOnTheScreen();
    expect(screen.getByText("2026 (version 2026.1)")).toBeOnTheScreen();
  });
});

describe("12: settings", () => {
  test("the dark theme applies on a light system", async () => {
    await renderApp();
    await openTab("Settings");

    await pressControl("radio", "Dark");

    expect(screen.getByRole("heading", { name: "Settings" })).toHaveStyle({ color: "#F1F5FA" });
  });

  test.each([
    ["Scores", "No calculation yet – start the wizard"],
    ["Lists", "No lists yet"],
  ])("deleting all data empties the %s tab", async (tabName, expectedText) => {
    await renderApp({ calculations: [buildCalculation()], lists: [buildList()] });
    await openTab("Settings");

    await pressButtons("Delete all my data", "Delete everything");
    await openTab(tabName);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});
