import ky from "ky";

import type { CatalogueApi } from "./catalogue-api";
import { parseCatalogueDocument, parseVersionInfo } from "./parse-response";

const REQUEST_TIMEOUT_MS = 10_000;
const BODY_TIMEOUT_MS = 60_000;
/** Two cached versions of a document this large still fit in Android's 32 MB database. */
const MAX_BODY_LENGTH = 40_000_000;

/** Races rather than relying on the abort, which does not end every pending native body read. */
function withTimeout<Result>(promise: Promise<Result>, timeoutMs: number): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`request exceeded its ${timeoutMs} ms timeout`)),
      timeoutMs,
    );
    promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** Closes the connection when `readBody` fails, so that a refused download stops using data. */
async function abortOnFailure(readBody: (signal: AbortSignal) => Promise<string>): Promise<string> {
  const controller = new AbortController();
  try {
    return await readBody(controller.signal);
  } catch (error) {
    controller.abort();
    throw error;
  }
}

function assertBodyLength(length: number): void {
  if (length > MAX_BODY_LENGTH) {
    throw new Error(`body length ${length} exceeds the limit of ${MAX_BODY_LENGTH}`);
  }
}

async function readText(response: Response): Promise<string> {
  // Content-Length may be absent, or count compressed bytes, so the text is checked too.
  assertBodyLength(Number(response.headers.get("Content-Length")));
  const body = await response.text();
  assertBodyLength(body.length);
  return body;
}

export function createHttpCatalogueApi(baseUrl: string): CatalogueApi {
  function sendRequest(path: string, signal: AbortSignal, searchParams?: Record<string, string>) {
    return ky.get(path, {
      prefixUrl: baseUrl,
      searchParams,
      // A cookie set by a proxy would identify the device on later requests.
      credentials: "omit",
      retry: { limit: 1, maxRetryAfter: 2_000 },
      // ky's timeout restarts on a retry and ends at the headers; `withTimeout` does neither.
      timeout: false,
      // With the `signal` option, a retry calls `throwIfAborted`, which React Native lacks.
      fetch: (request, init) => fetch(request, { ...init, signal }),
    });
  }

  return {
    async getVersion() {
      const body = await abortOnFailure((signal) =>
        withTimeout(sendRequest("catalogue/version", signal).then(readText), REQUEST_TIMEOUT_MS),
      );
      return parseVersionInfo(body);
    },

    async getCatalogue(version) {
      const body = await abortOnFailure(async (signal) => {
        const request = sendRequest("catalogue", signal, { version });
        const response = await withTimeout(request, REQUEST_TIMEOUT_MS);
        return withTimeout(readText(response), BODY_TIMEOUT_MS);
      });
      return parseCatalogueDocument(body);
    },
  };
}
