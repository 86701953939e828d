import AsyncStorage from "@react-native-async-storage/async-storage";
import { act } from "@testing-library/react-native";

import { checkForUpdate } from "@/features/catalogue/catalogue-store";

import { buildVersion, mountCatalogue, readStorage, runLaunch } from "../support/catalogue-harness";
import {
  createJsonResponse,
  createPendingResponse,
  createStubServer,
  NEVER_SETTLED,
} from "../support/catalogue-server";

const UPDATE_FAILED = "Could not update. Your saved score data is kept.";
const newerDocument = buildVersion("2026.2");

const RESPONSE_FAULTS = {
  "an unreachable server": () => Promise.reject(new TypeError("Network request failed")),
  "status 500": async () => new Response("{}", { status: 500 }),
  "status 404": async () => new Response("{}", { status: 404 }),
  "no response": () => NEVER_SETTLED,
  "a stalled body": async () => createPendingResponse(NEVER_SETTLED),
  "a captive portal's HTML": async () => new Response("<!doctype html><h1>Wi-Fi login</h1>"),
  "an empty body": async () => new Response(""),
  "an empty object": async () => createJsonResponse({}),
};

const DOCUMENT_FAULTS = {
  "a truncated body": async () => new Response(JSON.stringify(newerDocument).slice(0, 100_000)),
  "another version than requested": async () => createJsonResponse(buildVersion("2026.3")),
  "a document without programmes": async () =>
    createJsonResponse({ ...newerDocument, programmes: [] }),
  "an inconsistent document": async () =>
    createJsonResponse({ ...newerDocument, universities: [] }),
  "an oversized document": async () =>
    createJsonResponse({ ...newerDocument, padding: "x".repeat(40_000_000) }),
};

async function runLaunchPastTimeouts(api) {
  jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask"] });
  const { result } = mountCatalogue(api);
  await act(() => jest.advanceTimersByTimeAsync(90_000));
  return result.current;
}

beforeEach(async () => {
  await AsyncStorage.setItem("siram:user:lists:1", "a saved list");
  await runLaunch();
});

afterEach(() => jest.useRealTimers());

describe.each([
  { route: "versionRoute", faults: RESPONSE_FAULTS, isOutdated: false },
  { route: "catalogueRoute", faults: { ...RESPONSE_FAULTS, ...DOCUMENT_FAULTS }, isOutdated: true },
])("$route", ({ route, faults, isOutdated }) => {
  it.each(Object.entries(faults))("keeps all stored data and reports %s", async (_, respond) => {
    const expectedStorage = await readStorage();
    const server = createStubServer(newerDocument);
    server[route].mockImplementation(respond);

    const state = await runLaunchPastTimeouts(server.api);

    expect(state).toMatchObject({ version: "2026.1", toast: UPDATE_FAILED, isOutdated });
    expect(await readStorage()).toEqual(expectedStorage);
  });
});

it("accepts a document with unknown fields", async () => {
  const { api } = createStubServer({ ...newerDocument, dormitories: [{ capacity: 400 }] });

  expect((await runLaunch(api)).version).toBe("2026.2");
});

it("downloads once for two checks at once", async () => {
  const { api, catalogueRoute } = createStubServer(newerDocument);
  const { result } = mountCatalogue(api);

  await act(() => Promise.all([checkForUpdate(), checkForUpdate()]));

  expect(catalogueRoute).toHaveBeenCalledTimes(1);
  expect(result.current.version).toBe("2026.2");
});
