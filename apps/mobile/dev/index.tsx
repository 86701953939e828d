import { registerRootComponent } from "expo";

import { App } from "@/App";

import { FAKE_SCENARIOS, FakeCatalogueApi } from "./fake-catalogue-api";
import { buildCatalogueDocument } from "./fixtures";

const scenarioName: string = process.env.EXPO_PUBLIC_FAKE_SCENARIO || "same";
const scenario = FAKE_SCENARIOS.find((name) => name === scenarioName);
if (!scenario) {
  throw new Error(
    `EXPO_PUBLIC_FAKE_SCENARIO "${scenarioName}" is not one of ${FAKE_SCENARIOS.join(", ")}`,
  );
}

// Major version 0 lets any real catalogue replace this one, and the clock makes "newer" newer than
// what an earlier launch cached.
const clockSegment = Math.floor(Date.now() / 10_000);
const catalogueVersion = scenario === "newer" ? `0.${clockSegment}.0` : "0.1";

const catalogueApi = new FakeCatalogueApi(
  buildCatalogueDocument({ examConfig: { catalogueVersion, isSample: true } }),
);
catalogueApi.scenario = scenario;

registerRootComponent(() => <App catalogueApi={catalogueApi} />);
