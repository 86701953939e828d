import * as v from "valibot";

import { mapBatches, yieldToEventLoop } from "./batches";
import { createProgrammeValidator, validateScoringData } from "./consistency";
import { documentSchema, programmesSchema, versionInfoSchema } from "./schemas";
import type { CatalogueDocument, VersionInfo } from "./types";

const VALIDATION_BATCH_SIZE = 200;

export function parseVersionInfo(body: string): VersionInfo {
  return v.parse(versionInfoSchema, JSON.parse(body));
}

/** Rejects unless `body` is a complete, well-formed and consistent document. */
export async function parseCatalogueDocument(body: string): Promise<CatalogueDocument> {
  const json: unknown = JSON.parse(body);
  await yieldToEventLoop();
  const document = v.parse(documentSchema, json, { abortEarly: true });
  validateScoringData(document);
  const validateProgramme = createProgrammeValidator(document);
  const batches = await mapBatches(document.programmes, VALIDATION_BATCH_SIZE, (batch) => {
    const programmes = v.parse(programmesSchema, batch, { abortEarly: true });
    programmes.forEach(validateProgramme);
    return programmes;
  });
  return { ...document, programmes: batches.flat() };
}
