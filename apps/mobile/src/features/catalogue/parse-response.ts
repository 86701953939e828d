import * as v from "valibot";

import { documentSchema, programmeSchema, versionInfoSchema } from "./schemas";
import type { CatalogueDocument, VersionInfo } from "./types";

export function parseVersionInfo(body: string): VersionInfo {
  return v.parse(versionInfoSchema, JSON.parse(body));
}

export async function parseCatalogueDocument(body: string): Promise<CatalogueDocument> {
  const document = v.parse(documentSchema, JSON.parse(body));
  return { ...document, programmes: v.parse(v.array(programmeSchema), document.programmes) };
}
