import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { type Catalogue, indexCatalogue } from "@/features/catalogue/catalogue";

import { checkTargets, summarizeYear } from "./report";
import { TARGETS } from "./targets";
import { buildForecastTrials, buildRiskFreeTrials, collectResults, ROBOT_RANKS } from "./trials";
import { type Scenario, writeTruncatedCatalogue } from "./truncation";
import { exportCatalogueJson, getRequiredVariable } from "../tests/real-data/export-catalogue";

const inputDirectory = getRequiredVariable("CATALOGUE_DIRECTORY");
const completeCatalogue = exportCatalogue(inputDirectory);

function exportCatalogue(directory: string): Catalogue {
  return indexCatalogue(JSON.parse(exportCatalogueJson(directory)));
}

function exportTruncatedCatalogue(scenario: Scenario): Catalogue {
  const temporaryDirectory = mkdtempSync(join(tmpdir(), "siram-backtest-"));
  try {
    writeTruncatedCatalogue(inputDirectory, temporaryDirectory, scenario);
    return exportCatalogue(temporaryDirectory);
  } finally {
    rmSync(temporaryDirectory, { recursive: true });
  }
}

function runScenario(scenario: Scenario) {
  const results = collectResults(completeCatalogue.programmes, scenario.targetYear);
  const catalogue = exportTruncatedCatalogue(scenario);
  return {
    forecastTrials: buildForecastTrials(catalogue, results),
    riskFreeTrials: ROBOT_RANKS.flatMap((rank) => buildRiskFreeTrials(catalogue, results, rank)),
  };
}

for (const targets of TARGETS) {
  const { title, hasUpcomingQuotas } = targets;
  const years = targets.years.map((year) => ({
    ...year,
    ...runScenario({ targetYear: year.targetYear, hasUpcomingQuotas }),
  }));
  for (const year of years) {
    console.log(`\n${title}: ${year.targetYear}`);
    console.table(summarizeYear(year));
  }

  const checks = checkTargets(years, targets);
  console.log(`\n${title}: targets`);
  console.table(checks);
  if (checks.some(({ isMet }) => !isMet)) process.exitCode = 1;
}
