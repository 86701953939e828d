import { screen } from "@testing-library/react-native";

import { buildCatalogueDocument } from "../../dev/fixtures";
import { createFailingApi } from "../support/catalogue-harness";
import { setConnected } from "../support/device";
import {
  listTexts,
  listUniversityNames,
  openList,
  openProgramme,
  openTab,
  pressButtons,
} from "../support/interactions";
import {
  BALANCED_UNIVERSITY,
  createSmallApi,
  RANKED_PROGRAMMES,
  RISKY_PROGRAMME,
  RISKY_UNIVERSITY,
  SAFE_PROGRAMME,
  SAFE_UNIVERSITY,
} from "../support/programmes";
import { launchApp, renderApp, restartApp, seedUserData } from "../support/render-app";
import { buildList } from "../support/user-data";

describe("a first launch offline", () => {
  beforeEach(async () => {
    setConnected(false);
    await seedUserData({ lists: [buildList({ programmes: RANKED_PROGRAMMES })] });
    await launchApp(createFailingApi());
  });

  test("blocks the calculator", async () => {
    await pressButtons("Calculator");

    expect(
      await screen.findByRole("heading", { name: "Connect once to download score data" }),
    ).toBeOnTheScreen();
  });

  test("shows the offline banner on Home", () => {
    expect(screen.getByText(/^You are offline/)).toBeOnTheScreen();
  });

  test("leaves lists editable", async () => {
    await openList();

    await pressButtons(RISKY_UNIVERSITY, "Remove from list");

    expect(listUniversityNames()).toEqual([BALANCED_UNIVERSITY, SAFE_UNIVERSITY]);
  });

  test("calls no entry discontinued", async () => {
    await openList();

    expect(screen.queryByText("No longer offered")).not.toBeOnTheScreen();
  });
});

test("Home says that the catalogue is outdated when a newer one fails to download", async () => {
  await renderApp();
  const catalogueApi = createSmallApi({ examConfig: { catalogueVersion: "2026.2" } });
  jest.spyOn(catalogueApi, "getCatalogue").mockRejectedValue(new Error("status 503"));

  await restartApp({ catalogueApi });

  expect(await screen.findByText(/^Your score data is outdated/)).toBeOnTheScreen();
});

test("a sample catalogue is labelled where programmes show", async () => {
  await renderApp({ catalogueApi: createSmallApi({ examConfig: { isSample: true } }) });

  await openProgramme(SAFE_PROGRAMME);

  expect(screen.getByText(/^Sample data/)).toBeOnTheScreen();
});

test("an open search shows the new cut-offs after an update", async () => {
  const catalogueApi = createSmallApi({ programmes: [SAFE_PROGRAMME] });
  await renderApp({ catalogueApi });
  await pressButtons("Department search", "Matematik");
  catalogueApi.document = buildCatalogueDocument({
    programmes: [RISKY_PROGRAMME],
    examConfig: { catalogueVersion: "2026.2" },
  });

  await openTab("Settings");
  await pressButtons("Check for update", "Dismiss message");
  await openTab("Explore");

  expect(listTexts(/^\d+,000$/)).toEqual(["25,000"]);
});
