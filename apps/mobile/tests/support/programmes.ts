import { FakeCatalogueApi } from "../../dev/fake-catalogue-api";
import {
  buildCatalogueDocument,
  buildProgramme,
  buildProgrammeYear,
  SPECIAL_PROGRAMMES,
} from "../../dev/fixtures";

function buildRankedProgramme(universityCode, city, minRank, minScore) {
  return buildProgramme({
    code: `${universityCode}00001`,
    universityCode,
    city,
    history: [buildProgrammeYear({ minRank, minScore })],
    forecast: { cutoffRank: minRank, logisticScale: 0.1 },
  });
}

// SAY programmes, named by their band at rank 50,000.
export const RISKY_PROGRAMME = buildRankedProgramme("1022", "İstanbul", 25_000, 490);
export const BALANCED_PROGRAMME = buildRankedProgramme("1034", "İzmir", 50_000, 466);
export const SAFE_PROGRAMME = buildRankedProgramme("1029", "Adana", 100_000, 420);
export const RANKED_PROGRAMMES = [RISKY_PROGRAMME, BALANCED_PROGRAMME, SAFE_PROGRAMME];

export const RISKY_UNIVERSITY = "Boğaziçi Üniversitesi";
export const BALANCED_UNIVERSITY = "Ege Üniversitesi";
export const SAFE_UNIVERSITY = "Çukurova Üniversitesi";

/** Serves only the three ranked programmes and the special cases. */
export function createSmallApi(overrides = {}) {
  const programmes = [...RANKED_PROGRAMMES, ...Object.values(SPECIAL_PROGRAMMES)];
  return new FakeCatalogueApi(buildCatalogueDocument({ programmes, ...overrides }));
}
