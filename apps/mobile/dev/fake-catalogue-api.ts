import type { CatalogueApi } from "@/features/catalogue/catalogue-api";
import { parseCatalogueDocument, parseVersionInfo } from "@/features/catalogue/parse-response";
import type { CatalogueDocument, VersionInfo } from "@/features/catalogue/types";

import { buildCatalogueDocument } from "./fixtures";

export const FAKE_SCENARIOS = ["same", "newer", "slow", "error", "bad-json"] as const;

const SLOW_DELAY_MS = 4_000;

/** Serves `document` from memory, through the same parsing and validation as HTTP responses. */
export class FakeCatalogueApi implements CatalogueApi {
  scenario: (typeof FAKE_SCENARIOS)[number] = "same";
  document: CatalogueDocument;

  constructor(document = buildCatalogueDocument()) {
    this.document = document;
  }

  async getVersion(): Promise<VersionInfo> {
    if (this.scenario === "newer") this.incrementVersion();
    const { catalogueVersion, dataYear } = this.document.examConfig;
    return parseVersionInfo(await this.createBody({ catalogueVersion, dataYear }));
  }

  async getCatalogue(): Promise<CatalogueDocument> {
    return parseCatalogueDocument(await this.createBody(this.document));
  }

  private incrementVersion(): void {
    const { examConfig } = this.document;
    const catalogueVersion = examConfig.catalogueVersion.replace(/\d+$/, (segment) =>
      String(Number(segment) + 1),
    );
    this.document = { ...this.document, examConfig: { ...examConfig, catalogueVersion } };
  }

  private async createBody(payload: unknown): Promise<string> {
    if (this.scenario === "error") throw new Error("request failed with status 503");
    if (this.scenario === "slow")
      await new Promise((resolve) => setTimeout(resolve, SLOW_DELAY_MS));
    const body = JSON.stringify(payload);
    return this.scenario === "bad-json" ? body.slice(0, -1) : body;
  }
}
