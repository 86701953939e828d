import { screen } from "@testing-library/react-native";

import { buildProgramme, SPECIAL_PROGRAMMES } from "../../dev/fixtures";
import { pressHardwareBack } from "../support/device";
import {
  enterText,
  listTexts,
  listUniversityNames,
  pressButtons,
  pressControl,
} from "../support/interactions";
import {
  BALANCED_PROGRAMME,
  BALANCED_UNIVERSITY,
  RISKY_PROGRAMME,
  RISKY_UNIVERSITY,
  SAFE_PROGRAMME,
  SAFE_UNIVERSITY,
} from "../support/programmes";
import { renderEditor } from "../support/render-editor";

test.each([
  ["ranked", BALANCED_PROGRAMME, "50% chance"],
  ["all but certain", SAFE_PROGRAMME, "99% chance"],
  ["all but impossible", RISKY_PROGRAMME, "1% chance"],
  ["unfilled", SPECIAL_PROGRAMMES.unfilled, "Not filled last year"],
  ["new", SPECIAL_PROGRAMMES.new, "New programme"],
  ["restricted", SPECIAL_PROGRAMMES.restricted, "Northern Cyprus nationals"],
  ["of a type without a rank", SPECIAL_PROGRAMMES.rankRequirement, "Rank needed"],
  ["gone from the catalogue", buildProgramme({ code: "101199999" }), "No longer offered"],
])("an entry that is %s says so", async (_caseName, programme, expected) => {
  await renderEditor([programme]);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test("a rank entered for the list can make an entry not eligible, naming the limit", async () => {
  await renderEditor([SPECIAL_PROGRAMMES.rankRequirement]);

  await pressButtons("Enter your rank");
  await enterText("EA rank", "100 001");
  await pressButtons("Save");

  expect(screen.getByText("Needs a rank in the top 100,000")).toBeOnTheScreen();
});

test("a renumbered entry takes its new code in one tap", async () => {
  await renderEditor([{ ...SPECIAL_PROGRAMMES.renumbered, code: "101180005" }]);

  await pressButtons("Use its new code, 101190005", "Show codes");

  expect(listTexts(/^\d{9}$/)).toEqual(["101190005"]);
});

test("a risky entry after a safe one gets a warning that names both", async () => {
  await renderEditor([SAFE_PROGRAMME, RISKY_PROGRAMME]);

  expect(screen.getByText(/^Entry 2 is risky and comes after safe entry 1\./)).toBeOnTheScreen();
});

test("the list check warns when no entry is likely", async () => {
  await renderEditor([RISKY_PROGRAMME]);

  await pressButtons("List check");

  expect(await screen.findByText(/^No entry is likely to admit you/)).toBeOnTheScreen();
});

test("adding from search keeps the search open", async () => {
  await renderEditor([]);
  await pressButtons("Add programmes");
  await enterText("Department, university or code", "Matematik");

  await pressControl("checkbox", `${SAFE_UNIVERSITY} – Matematik`);

  expect(screen.getByRole("button", { name: "Done (1/24)" })).toBeOnTheScreen();
});

describe("a list of a risky, a balanced and a safe entry", () => {
  beforeEach(() => renderEditor());

  test("shows where it would have placed the candidate", () => {
    expect(screen.getByText("In 2026 you would have got entry 2.")).toBeOnTheScreen();
  });

  test("moves an entry to a given position", async () => {
    await pressButtons(SAFE_UNIVERSITY);
    await pressControl("radio", "1");

    expect(listUniversityNames()).toEqual([SAFE_UNIVERSITY, RISKY_UNIVERSITY, BALANCED_UNIVERSITY]);
  });

  test("removes an entry", async () => {
    await pressButtons(BALANCED_UNIVERSITY, "Remove from list");

    expect(listUniversityNames()).toEqual([RISKY_UNIVERSITY, SAFE_UNIVERSITY]);
  });

  test("puts a removed entry back at its position on Undo", async () => {
    await pressButtons(BALANCED_UNIVERSITY, "Remove from list", "Undo");

    expect(listUniversityNames()).toEqual([RISKY_UNIVERSITY, BALANCED_UNIVERSITY, SAFE_UNIVERSITY]);
  });

  test("can be renamed", async () => {
    await pressButtons("List options", "Rename");
    await enterText("List name", "Son karar");
    await pressButtons("Save");

    expect(screen.getByRole("heading", { name: "Son karar" })).toBeOnTheScreen();
  });

  test("can be duplicated", async () => {
    await pressButtons("List options", "Duplicate", "Save", "Back");

    expect(screen.getAllByText(/^3\/24 preferences/)).toHaveLength(2);
  });

  test("can be deleted after a confirmation", async () => {
    await pressButtons("List options", "Delete list", "Delete");

    expect(screen.getByText("No lists yet")).toBeOnTheScreen();
  });

  test("closes a sheet on Android's back button", async () => {
    await pressButtons("List options");
    await screen.findByText("Rename");

    pressHardwareBack();

    expect(screen.queryByText("Rename")).not.toBeOnTheScreen();
  });
});

test("the list check predicts nothing without a rank", async () => {
  await renderEditor([SPECIAL_PROGRAMMES.rankRequirement]);

  await pressButtons("List check");

  expect(await screen.findByText(/because a rank is missing: 1/)).toBeOnTheScreen();
  expect(screen.queryByText(/Not placed|No entry is likely/)).not.toBeOnTheScreen();
});
