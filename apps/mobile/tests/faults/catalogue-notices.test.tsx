import { fireEvent, screen } from "@testing-library/react-native";

import { FakeCatalogueApi } from "../../dev/fake-catalogue-api";
import { buildCatalogueDocument } from "../../dev/fixtures";
import { buildVersion, createFailingApi, runLaunch } from "../support/catalogue-harness";
import { NEVER_SETTLED } from "../support/catalogue-server";
import { setConnected } from "../support/device";
import { launchApp } from "../support/render-app";

const CONNECT_ONCE = "Connect once to download score data";
const OUTDATED = "Your score data is outdated. A newer version could not be downloaded.";

function pressButton(name) {
  fireEvent.press(screen.getByRole("button", { name }));
}

async function launchOutdatedApp() {
  await runLaunch();
  const api = new FakeCatalogueApi(buildVersion("2026.2"));
  jest.spyOn(api, "getCatalogue").mockRejectedValueOnce(new Error("connection reset"));
  await launchApp(api);
}

describe("on the first launch", () => {
  it("shows a skeleton in the calculator during the download", async () => {
    const api = new FakeCatalogueApi();
    jest.spyOn(api, "getCatalogue").mockReturnValue(NEVER_SETTLED);
    await launchApp(api);

    pressButton(/^Calculator/);

    expect(await screen.findByRole("progressbar", { name: "Loading" })).toBeOnTheScreen();
  });

  it.each(["error", "bad-json"])("blocks the calculator in scenario %s", async (scenario) => {
    const api = new FakeCatalogueApi();
    api.scenario = scenario;
    await launchApp(api);

    pressButton(/^Calculator/);

    expect(await screen.findByRole("heading", { name: CONNECT_ONCE })).toBeOnTheScreen();
  });

  it("opens the calculator after a successful retry", async () => {
    const api = createFailingApi();
    await launchApp(api);
    pressButton(/^Calculator/);
    await screen.findByRole("heading", { name: CONNECT_ONCE });
    api.scenario = "same";

    pressButton("Try again");

    expect(await screen.findByLabelText(/^Step 1 of/)).toBeOnTheScreen();
  });

  it("says that lists are editable when offline", async () => {
    setConnected(false);

    await launchApp(createFailingApi());

    expect(
      await screen.findByText("You are offline. You can still edit your lists."),
    ).toBeOnTheScreen();
  });
});

describe("Home", () => {
  it("shows the offline banner over a cached catalogue", async () => {
    await runLaunch();
    setConnected(false);

    await launchApp(createFailingApi());

    expect(
      await screen.findByText("You are offline. Everything works with your saved data."),
    ).toBeOnTheScreen();
  });

  it("shows the outdated banner and a toast when a newer version fails to download", async () => {
    await launchOutdatedApp();

    expect(await screen.findByText(OUTDATED)).toBeOnTheScreen();
    expect(screen.getByText("Could not update. Your saved score data is kept.")).toBeOnTheScreen();
  });

  it("removes the outdated banner after a successful retry", async () => {
    await launchOutdatedApp();
    await screen.findByText(OUTDATED);

    pressButton("Try again");

    await screen.findByText("Score data updated.");
    expect(screen.queryByText(OUTDATED)).toBeNull();
  });

  it("labels a sample catalogue", async () => {
    const document = buildCatalogueDocument({ examConfig: { isSample: true } });

    await launchApp(new FakeCatalogueApi(document));

    expect(await screen.findByText(/^Sample data/)).toBeOnTheScreen();
  });
});
