import { buildCatalogueDocument } from "../../../dev/fixtures";
import {
  createPendingResponse,
  createStubServer,
  NEVER_SETTLED,
} from "../../../tests/support/catalogue-server";

/** Returns the value or error of `promise` after `elapsedMs` of fake time, or "pending". */
async function getOutcomeAfter(promise, elapsedMs) {
  let outcome = "pending";
  promise.catch((error) => error).then((value) => (outcome = value));
  await jest.advanceTimersByTimeAsync(elapsedMs);
  return outcome;
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask"] }));
afterEach(() => jest.useRealTimers());

it("sends two GET requests with no header, cookie or body", async () => {
  const { api } = createStubServer();

  await api.getVersion();
  await getOutcomeAfter(api.getCatalogue("2026.1"), 1_000);

  const requests = fetch.mock.calls.map(([{ url, method, headers, credentials, body }]) => ({
    url,
    method,
    headers: [...headers],
    credentials,
    body,
  }));
  const anonymousGet = { method: "GET", headers: [], credentials: "omit", body: null };
  expect(requests).toEqual([
    { ...anonymousGet, url: "https://siram.test/api/catalogue/version" },
    { ...anonymousGet, url: "https://siram.test/api/catalogue?version=2026.1" },
  ]);
});

describe("retries", () => {
  it("recovers from one 503 response", async () => {
    const { api, versionRoute } = createStubServer();
    versionRoute.mockResolvedValueOnce(new Response("", { status: 503 }));

    const outcome = await getOutcomeAfter(api.getVersion(), 1_000);

    expect(outcome).toEqual({ catalogueVersion: "2026.1", dataYear: 2026 });
  });

  it.each([
    [503, 2],
    [404, 1],
  ])("gives up on status %d after %d requests", async (status, expectedCount) => {
    const { api, versionRoute } = createStubServer();
    versionRoute.mockResolvedValue(new Response("", { status }));

    const error = await getOutcomeAfter(api.getVersion(), 9_000);

    expect(error.response.status).toBe(status);
    expect(versionRoute).toHaveBeenCalledTimes(expectedCount);
  });
});

describe("timeouts", () => {
  const stalledBody = createPendingResponse(NEVER_SETTLED);

  it.each([
    ["getVersion", "headers", 10_000, NEVER_SETTLED],
    ["getVersion", "body", 10_000, stalledBody],
    ["getCatalogue", "headers", 10_000, NEVER_SETTLED],
    ["getCatalogue", "body", 60_000, stalledBody],
  ])("%s stops waiting for the %s after %d ms", async (method, _, timeoutMs, response) => {
    const { api } = createStubServer();
    fetch.mockResolvedValue(response);

    const error = await getOutcomeAfter(api[method]("2026.1"), timeoutMs);

    expect(error.message).toBe(`request exceeded its ${timeoutMs} ms timeout`);
  });

  it("aborts the connection of a request that timed out", async () => {
    const { api, catalogueRoute } = createStubServer();
    catalogueRoute.mockResolvedValue(stalledBody);

    await getOutcomeAfter(api.getCatalogue("2026.1"), 60_000);

    const [, { signal }] = fetch.mock.lastCall;
    expect(signal.aborted).toBe(true);
  });

  it("completes a catalogue body that takes 59 s", async () => {
    const { api, catalogueRoute } = createStubServer();
    const document = buildCatalogueDocument();
    const body = new Promise((resolve) => setTimeout(resolve, 59_000, JSON.stringify(document)));
    catalogueRoute.mockResolvedValue(createPendingResponse(body));

    expect(await getOutcomeAfter(api.getCatalogue("2026.1"), 61_000)).toEqual(document);
  });
});

describe("size limit", () => {
  const LIMIT_MESSAGE = "body length 40000001 exceeds the limit of 40000000";

  it("rejects an oversized Content-Length without waiting for the body", async () => {
    const { api, catalogueRoute } = createStubServer();
    const response = createPendingResponse(NEVER_SETTLED);
    response.headers.set("Content-Length", "40000001");
    catalogueRoute.mockResolvedValue(response);

    await expect(api.getCatalogue("2026.1")).rejects.toThrow(LIMIT_MESSAGE);
  });

  it("rejects an oversized body that declares no length", async () => {
    const { api, catalogueRoute } = createStubServer();
    catalogueRoute.mockResolvedValue(
      createPendingResponse(Promise.resolve(" ".repeat(40_000_001))),
    );

    await expect(api.getCatalogue("2026.1")).rejects.toThrow(LIMIT_MESSAGE);
  });
});
