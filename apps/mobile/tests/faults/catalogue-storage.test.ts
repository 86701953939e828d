import AsyncStorage from "@react-native-async-storage/async-storage";
import { waitFor } from "@testing-library/react-native";

import { deleteUserData } from "@/lib/user-data/user-storage";

import { FakeCatalogueApi } from "../../dev/fake-catalogue-api";
import { AndroidStorage } from "../support/android-storage";
import {
  buildVersion,
  createFailingApi,
  getCachedVersion,
  mountCatalogue,
  runLaunch,
} from "../support/catalogue-harness";
import { NEVER_SETTLED } from "../support/catalogue-server";

const STORAGE_FAILED = "Score data could not be saved. Free up some space on your device.";
const USER_KEY = "siram:user:lists:1";
const USER_VALUE = "a saved list";

let storage;

/** The keys of one cached version of the fixture, in the order of writing. */
function getCacheKeys(version) {
  const sectionNames = ["programmes-0", "reference", "conditions", "dictionaries"];
  return [
    ...sectionNames.map((name) => `siram:catalogue:${version}:${name}:0`),
    "siram:catalogue:pointer",
  ];
}

function createNewerApi() {
  return new FakeCatalogueApi(buildVersion("2026.2"));
}

/** Runs `intercept` in place of each write to `interceptedKey`, passing it the real write. */
function interceptWrite(interceptedKey, intercept) {
  AsyncStorage.setItem.mockImplementation((key, value) => {
    const write = () => storage.setItem(key, value);
    return key === interceptedKey ? intercept(write) : write();
  });
}

async function expectOnlyUserDataAndVersion(expectedVersion) {
  expect(await getCachedVersion()).toBe(expectedVersion);
  expect(await storage.getItem(USER_KEY)).toBe(USER_VALUE);
  expect(new Set(await storage.getAllKeys())).toEqual(
    new Set([USER_KEY, ...getCacheKeys(expectedVersion)]),
  );
}

beforeEach(async () => {
  storage = new AndroidStorage();
  for (const method of ["getItem", "setItem", "getAllKeys", "multiRemove"]) {
    AsyncStorage[method].mockImplementation(storage[method].bind(storage));
  }
  await storage.setItem(USER_KEY, USER_VALUE);
});

describe("during an update", () => {
  beforeEach(() => runLaunch());

  it.each(getCacheKeys("2026.2"))("keeps the old version when writing %s fails", async (key) => {
    interceptWrite(key, () => Promise.reject(new Error("disk I/O error")));

    const state = await runLaunch(createNewerApi());

    expect(state).toMatchObject({ version: "2026.1", isOutdated: true, toast: STORAGE_FAILED });
    await expectOnlyUserDataAndVersion("2026.1");
  });

  it.each(getCacheKeys("2026.2"))(
    "keeps the old version when the app is killed at %s",
    async (key) => {
      const blockWrite = jest.fn(() => NEVER_SETTLED);
      interceptWrite(key, blockWrite);
      const { unmount } = mountCatalogue(createNewerApi());
      await waitFor(() => expect(blockWrite).toHaveBeenCalled());

      unmount();

      await expectOnlyUserDataAndVersion("2026.1");
    },
  );

  it("keeps the new version when the app is killed before the old one is removed", async () => {
    AsyncStorage.multiRemove.mockReturnValueOnce(NEVER_SETTLED);
    const { unmount } = mountCatalogue(createNewerApi());
    await waitFor(() => expect(AsyncStorage.multiRemove).toHaveBeenCalled());

    unmount();

    await expectOnlyUserDataAndVersion("2026.2");
  });

  it("keeps the new version when removing the old one fails", async () => {
    AsyncStorage.multiRemove.mockRejectedValueOnce(new Error("disk I/O error"));

    const state = await runLaunch(createNewerApi());

    expect(state.toast).toBe("Score data updated.");
    await expectOnlyUserDataAndVersion("2026.2");
  });

  it("keeps the new version when the pointer is written but reports an error", async () => {
    interceptWrite("siram:catalogue:pointer", async (write) => {
      await write();
      throw new Error("disk I/O error");
    });

    await runLaunch(createNewerApi());

    await expectOnlyUserDataAndVersion("2026.2");
  });

  it("frees the partial version at once when storage is full", async () => {
    const initialBytes = storage.getTotalBytes();
    storage.maxTotalBytes = initialBytes * 1.9;

    const state = await runLaunch(createNewerApi());

    expect(state).toMatchObject({ version: "2026.1", toast: STORAGE_FAILED });
    expect(storage.getTotalBytes()).toBe(initialBytes);
  });

  it("completes when the user deletes all their data between two writes", async () => {
    interceptWrite("siram:catalogue:2026.2:reference:0", (write) => deleteUserData().then(write));

    await runLaunch(createNewerApi());

    expect(await getCachedVersion()).toBe("2026.2");
    expect(await storage.getItem(USER_KEY)).toBeNull();
  });
});

it("serves a first download from memory when storage is full", async () => {
  storage.maxTotalBytes = 1_000;

  expect(await runLaunch()).toMatchObject({ version: "2026.1", toast: STORAGE_FAILED });
});

describe("with an unreadable cache", () => {
  const [PROGRAMMES_KEY] = getCacheKeys("2026.1");

  async function replaceValue(key, transform) {
    await storage.setItem(key, transform(await storage.getItem(key)));
  }

  beforeEach(() => runLaunch());

  describe.each([
    ["missing", (key) => storage.multiRemove([key])],
    ["truncated", (key) => replaceValue(key, (value) => value.slice(0, -10))],
    ["other valid JSON", (key) => storage.setItem(key, "[]")],
    ["zeroed", (key) => replaceValue(key, (value) => "\0".repeat(value.length))],
  ])("a value that is %s", (_, corruptValue) => {
    it.each(getCacheKeys("2026.1"))("at %s causes a new download", async (key) => {
      await corruptValue(key);
      const api = new FakeCatalogueApi();
      jest.spyOn(api, "getCatalogue");

      await runLaunch(api);

      expect(api.getCatalogue).toHaveBeenCalledTimes(1);
      await expectOnlyUserDataAndVersion("2026.1");
    });
  });

  it("provides no data offline when one programme's history is corrupt", async () => {
    await replaceValue(PROGRAMMES_KEY, (value) => value.replace('"[', '"?'));

    const state = await runLaunch(createFailingApi());

    expect(state).toMatchObject({ referenceData: null, version: undefined });
  });

  it("uses the unreadable version's space for the new one", async () => {
    await replaceValue(PROGRAMMES_KEY, (value) => value.slice(0, -10));
    storage.maxTotalBytes = storage.getTotalBytes() * 1.5;

    await runLaunch(createNewerApi());

    await expectOnlyUserDataAndVersion("2026.2");
  });

  it("keeps the cache through a transient read error", async () => {
    AsyncStorage.getItem.mockRejectedValueOnce(new Error("database is locked"));

    await runLaunch(createFailingApi());

    await expectOnlyUserDataAndVersion("2026.1");
  });
});
