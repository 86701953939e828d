import ky from "ky";

import type { CatalogueApi } from "./catalogue-api";
import { parseCatalogueDocument, parseVersionInfo } from "./parse-response";

const REQUEST_TIMEOUT_MS = 10_000;

export function createHttpCatalogueApi(baseUrl: string): CatalogueApi {
  const client = ky.create({ prefixUrl: baseUrl, timeout: REQUEST_TIMEOUT_MS });
  return {
    async getVersion() {
      return parseVersionInfo(await client.get("catalogue/version").text());
    },
    async getCatalogue(version) {
      return parseCatalogueDocument(
        await client.get("catalogue", { searchParams: { version } }).text(),
      );
    },
  };
}
