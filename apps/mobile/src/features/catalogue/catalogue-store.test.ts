import AsyncStorage from "@react-native-async-storage/async-storage";
import NetInfo from "@react-native-community/netinfo";
import { act, waitFor } from "@testing-library/react-native";

import { checkForUpdate } from "./catalogue-store";
import { FakeCatalogueApi } from "../../../dev/fake-catalogue-api";
import {
  buildVersion,
  createDeferred,
  createFailingApi,
  getCachedVersion,
  mountCatalogue,
  readStorage,
  runLaunch,
} from "../../../tests/support/catalogue-harness";
import { setConnected } from "../../../tests/support/device";

const getItem = AsyncStorage.getItem.getMockImplementation();

async function mountSynced(api) {
  const { result, waitForSync } = mountCatalogue(api);
  await waitForSync();
  return result;
}

afterEach(() => {
  AsyncStorage.getItem.mockImplementation(getItem);
  jest.useRealTimers();
});

describe("on launch", () => {
  it("downloads the first catalogue without a toast", async () => {
    expect(await runLaunch()).toMatchObject({ version: "2026.1", toast: undefined });
  });

  it("reports a failed first download", async () => {
    expect(await runLaunch(createFailingApi())).toMatchObject({
      version: undefined,
      toast: "Score data could not be downloaded. Check your connection and try again.",
    });
  });

  it.each(["2026.1", "2025.9"])("does not download %s when 2026.1 is cached", async (version) => {
    await runLaunch();
    const api = new FakeCatalogueApi(buildVersion(version));
    jest.spyOn(api, "getCatalogue");

    const state = await runLaunch(api);

    expect(state).toMatchObject({ version: "2026.1", isOutdated: false, toast: undefined });
    expect(api.getCatalogue).not.toHaveBeenCalled();
  });

  it("replaces the cache with a newer version", async () => {
    await runLaunch();

    const state = await runLaunch(new FakeCatalogueApi(buildVersion("2026.2")));

    expect(state).toMatchObject({ version: "2026.2", toast: "Score data updated." });
    expect(await readStorage("siram:catalogue:2026.1:")).toEqual({});
    expect(await getCachedVersion()).toBe("2026.2");
  });

  it("provides the reference data before the programmes are read", async () => {
    await runLaunch();
    AsyncStorage.getItem.mockImplementation((key) =>
      key.includes("programmes") ? createDeferred().promise : getItem(key),
    );

    const { result } = mountCatalogue(new FakeCatalogueApi());

    await waitFor(() => expect(result.current.referenceData?.subjects).toHaveLength(16));
    expect(result.current.version).toBeUndefined();
  });

  it("restores the time of the last successful check", async () => {
    await runLaunch();
    jest.useFakeTimers({ now: new Date("2031-03-01T09:00:00Z") });
    await runLaunch();
    jest.setSystemTime(new Date("2031-04-01T09:00:00Z"));

    const { lastSyncAt } = await runLaunch(createFailingApi());

    expect(lastSyncAt).toMatch(/^2031-03-01T09:00/);
  });
});

describe("checkForUpdate", () => {
  it("confirms a current catalogue", async () => {
    const result = await mountSynced(new FakeCatalogueApi());

    await act(checkForUpdate);

    expect(result.current.toast).toBe("Your score data is up to date.");
  });

  it("ends in a toast when it joins the launch sync", async () => {
    const { result } = mountCatalogue(new FakeCatalogueApi());

    await act(checkForUpdate);

    expect(result.current.toast).toBe("Score data downloaded.");
  });

  it.each([
    ["same", false],
    ["error", true],
  ])("after a failed download, scenario %s leaves isOutdated %s", async (scenario, expected) => {
    await runLaunch();
    const api = new FakeCatalogueApi(buildVersion("2026.2"));
    jest.spyOn(api, "getCatalogue").mockRejectedValueOnce(new Error("connection reset"));
    const result = await mountSynced(api);
    api.scenario = scenario;

    await act(checkForUpdate);

    expect(result.current.isOutdated).toBe(expected);
  });
});

describe("connectivity", () => {
  it("turns off NetInfo's reachability requests before it subscribes", async () => {
    await runLaunch();

    const [{ reachabilityShouldRun }] = NetInfo.configure.mock.lastCall;
    expect(reachabilityShouldRun()).toBe(false);
    expect(NetInfo.configure.mock.invocationCallOrder[0]).toBeLessThan(
      NetInfo.addEventListener.mock.invocationCallOrder[0],
    );
  });

  it.each([
    [false, true],
    [null, false],
  ])("maps isConnected %s to isOffline %s", async (isConnected, expected) => {
    const result = await mountSynced(new FakeCatalogueApi());

    setConnected(isConnected);

    expect(result.current.isOffline).toBe(expected);
  });

  it("retries a failed sync when the connection returns", async () => {
    const api = createFailingApi();
    const result = await mountSynced(api);
    setConnected(false);
    api.scenario = "same";

    setConnected(true);

    await waitFor(() => expect(result.current.version).toBe("2026.1"));
  });

  it("retries a sync that fails after the connection has returned", async () => {
    const api = new FakeCatalogueApi();
    const request = createDeferred();
    jest.spyOn(api, "getVersion").mockReturnValueOnce(request.promise);
    const { result } = mountCatalogue(api);
    setConnected(false);
    setConnected(true);

    request.reject(new Error("network is unreachable"));

    await waitFor(() => expect(result.current.version).toBe("2026.1"));
  });

  it("sends no request on reconnection after a successful sync", async () => {
    const api = new FakeCatalogueApi();
    await mountSynced(api);
    jest.spyOn(api, "getVersion");

    setConnected(false);
    await act(async () => setConnected(true));

    expect(api.getVersion).not.toHaveBeenCalled();
  });
});

it("ignores a download that completes after its run has stopped", async () => {
  const stoppedApi = new FakeCatalogueApi(buildVersion("2026.2"));
  const download = createDeferred();
  jest.spyOn(stoppedApi, "getCatalogue").mockReturnValue(download.promise);
  const { unmount } = mountCatalogue(stoppedApi);
  const stoppedSync = checkForUpdate();
  await waitFor(() => expect(stoppedApi.getCatalogue).toHaveBeenCalled());
  unmount();
  const result = await mountSynced(new FakeCatalogueApi());
  const expectedStorage = await readStorage();

  download.resolve(stoppedApi.document);
  await act(() => stoppedSync);

  expect(result.current).toMatchObject({ version: "2026.1", toast: undefined });
  expect(await readStorage()).toEqual(expectedStorage);
});
