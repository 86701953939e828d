import { execFileSync } from "node:child_process";
import { join } from "node:path";

import { parseCatalogueDocument } from "@/features/catalogue/parse-response";
import type { CatalogueDocument } from "@/features/catalogue/types";

const SERVER_DIRECTORY = join(__dirname, "../../../server");

export function getRequiredVariable(name: "CATALOGUE_DIRECTORY" | "REAL_RESULTS_FILE"): string {
  const value = process.env[name];
  if (!value) throw new Error(`${name} is not set; set it in the environment or in .env`);
  return value;
}

/** Returns the JSON text that the server would serve for the catalogue in `inputDirectory`. */
export function exportCatalogueJson(
  inputDirectory = getRequiredVariable("CATALOGUE_DIRECTORY"),
): string {
  return execFileSync("go", ["run", "./cmd/siram", "export", "--input-directory", inputDirectory], {
    cwd: SERVER_DIRECTORY,
    encoding: "utf8",
    maxBuffer: Infinity,
  });
}

/** The catalogue in CATALOGUE_DIRECTORY, through the app's own parsing and validation. */
export function loadRealDocument(): Promise<CatalogueDocument> {
  return parseCatalogueDocument(exportCatalogueJson());
}
