import type { CatalogueDocument, VersionInfo } from "./types";

/** The app's only network traffic. Both methods reject unless the response is valid. */
export interface CatalogueApi {
  getVersion(): Promise<VersionInfo>;
  getCatalogue(version: string): Promise<CatalogueDocument>;
}
