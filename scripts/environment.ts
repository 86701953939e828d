import { existsSync } from "node:fs";
import { resolve } from "node:path";

const PATH_VARIABLES = ["CATALOGUE_DIRECTORY", "REAL_RESULTS_FILE", "WORKBOOK_DIRECTORY"];

/** Loads `.env` and makes path variables absolute, because commands run in other directories. */
export function loadEnvironment(): void {
  if (existsSync(".env")) process.loadEnvFile();
  for (const name of PATH_VARIABLES) {
    const path = process.env[name];
    if (path) process.env[name] = resolve(path);
  }
}
