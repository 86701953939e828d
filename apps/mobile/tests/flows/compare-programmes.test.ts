import { screen } from "@testing-library/react-native";

import { SPECIAL_PROGRAMMES } from "../../dev/fixtures";
import { listTexts, openProgramme, pressButtons } from "../support/interactions";
import {
  createSmallApi,
  RANKED_PROGRAMMES,
  RISKY_PROGRAMME,
  SAFE_PROGRAMME,
} from "../support/programmes";
import { renderApp } from "../support/render-app";

async function compareWith(comparedProgrammes, programme) {
  const values = { "compared-programmes": comparedProgrammes.map(({ code }) => code) };
  await renderApp({ catalogueApi: createSmallApi(), values });
  await openProgramme(programme);
  await pressButtons("Compare");
}

test("the first programme asks for another", async () => {
  await compareWith([], RISKY_PROGRAMME);

  expect(screen.getByText("Now open another programme and tap Compare.")).toBeOnTheScreen();
});

test("the second programme opens both side by side", async () => {
  await compareWith([RISKY_PROGRAMME], SAFE_PROGRAMME);

  expect(listTexts(/^\d+,000$/)).toEqual(["25,000", "100,000"]);
});

test("a fourth programme is refused", async () => {
  await compareWith(RANKED_PROGRAMMES, SPECIAL_PROGRAMMES.unfilled);

  expect(screen.getByText(/up to 3 programmes/)).toBeOnTheScreen();
});

test("removing every programme shows the empty state", async () => {
  await compareWith([RISKY_PROGRAMME], SAFE_PROGRAMME);

  await pressButtons("Remove", "Remove");

  expect(screen.getByText("Nothing to compare yet")).toBeOnTheScreen();
});
