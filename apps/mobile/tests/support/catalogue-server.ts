import { createHttpCatalogueApi } from "@/features/catalogue/http-catalogue-api";

import { buildCatalogueDocument } from "../../dev/fixtures";

export const NEVER_SETTLED = new Promise<never>(() => undefined);

export function createJsonResponse(payload: unknown) {
  return new Response(JSON.stringify(payload));
}

/** The headers arrive at once, and the body when `body` settles. */
export function createPendingResponse(body: Promise<string>) {
  return Object.assign(new Response(), { text: () => body });
}

/**
 * The production HTTP client over a stubbed `fetch` that serves `document`.
 * Tests change a route's behaviour through its mock function.
 */
export function createStubServer(document = buildCatalogueDocument()) {
  const { catalogueVersion, dataYear } = document.examConfig;
  const versionRoute = jest.fn(async () => createJsonResponse({ catalogueVersion, dataYear }));
  const catalogueRoute = jest.fn(async () => createJsonResponse(document));
  globalThis.fetch = jest.fn((request) =>
    request.url.endsWith("/version") ? versionRoute() : catalogueRoute(),
  );
  return { api: createHttpCatalogueApi("https://siram.test/api"), versionRoute, catalogueRoute };
}
