import { screen } from "@testing-library/react-native";

import { SPECIAL_PROGRAMMES } from "../../dev/fixtures";
import {
  enterText,
  listTexts,
  listUniversityNames,
  openProgramme,
  pressButtons,
  pressControl,
  searchDepartment,
} from "../support/interactions";
import { renderApp } from "../support/render-app";

beforeEach(() => renderApp());

test("a suggestion opens its table", async () => {
  await searchDepartment("odtü makine");

  await pressButtons("Makine Mühendisliği");

  expect(listUniversityNames()).toEqual([
    "Orta Doğu Teknik Üniversitesi",
    "Orta Doğu Teknik Üniversitesi",
  ]);
});

test("a search without a match says so", async () => {
  await searchDepartment("xqzw");

  expect(screen.getByText("Nothing found")).toBeOnTheScreen();
});

test("a filter narrows the table", async () => {
  await searchDepartment("Law");

  await pressButtons("Filter");
  await pressControl("checkbox", "Northern Cyprus");
  await pressButtons("Show 2 programmes");

  expect(listUniversityNames()).toEqual(["Doğu Akdeniz Üniversitesi", "Doğu Akdeniz Üniversitesi"]);
});

test("the university list filters by kind and city together", async () => {
  await pressButtons("University list", "All cities", "İzmir");

  await pressControl("checkbox", "Foundation");

  expect(listUniversityNames()).toEqual(["Yaşar Üniversitesi"]);
});

test("a university's programmes are searchable", async () => {
  await pressButtons("University list", "Ege Üniversitesi");

  await enterText("Search departments", "tıp");

  expect(listTexts(/^Tıp/).sort()).toEqual(["Tıp", "Tıp (İngilizce)"]);
});

test("a city links to the programmes that other universities teach there", async () => {
  await pressButtons("City search", "İzmir", "Taught here by other universities");

  expect(listUniversityNames()).toEqual(["Orta Doğu Teknik Üniversitesi"]);
});

test.each([
  ["unknownTuition", "Fee: see the guide"],
  ["estimatedRank", "≈50,000"],
  ["unfilled", /last admitted score, not a cut-off/],
  ["new", /has no earlier cut-off/],
  ["rankRequirement", "Needs a rank in the top 100,000"],
])("the detail of the %s programme shows %p", async (caseName, expected) => {
  await openProgramme(SPECIAL_PROGRAMMES[caseName]);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test("a programme added to a new list then shows as already added", async () => {
  await openProgramme(SPECIAL_PROGRAMMES.unfilled);

  await pressButtons("Add to list", "New list", "Save", "Add to list");

  expect(await screen.findByText("Already added")).toBeOnTheScreen();
});

test("filters stay in place for the next search", async () => {
  await searchDepartment("Law");
  await pressButtons("Filter");
  await pressControl("checkbox", "Northern Cyprus");
  await pressButtons("Show 2 programmes");

  await searchDepartment("Psychology");

  expect(screen.getByText("2 programmes")).toBeOnTheScreen();
});
