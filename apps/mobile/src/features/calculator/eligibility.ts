import type { Subject } from "@/features/catalogue/types";
import { groupBy } from "@/lib/arrays";

import type { IneligibilityReason, Nets } from "./calculation";
import { type ScoringModel, sumNets } from "./scoring";

const MIN_TEST_NET = 0.5;
const REQUIRED_BASIC_TEST_CODES = ["tyt_turkish", "tyt_math"];

function hasMinimumTestNet(subjects: Subject[], nets: Nets): boolean {
  const subjectsByTest = groupBy(subjects, (subject) => subject.testCode);
  return [...subjectsByTest.values()].some(
    (testSubjects) => sumNets(testSubjects, nets) >= MIN_TEST_NET,
  );
}

/** ÖSYM's half-net rule. Returns null when `nets` satisfy it for the score type of `model`. */
export function checkHalfNetRule(nets: Nets, model: ScoringModel): IneligibilityReason | null {
  const basicSubjects = model.subjects.filter(({ testCode }) =>
    REQUIRED_BASIC_TEST_CODES.includes(testCode),
  );
  if (!hasMinimumTestNet(basicSubjects, nets)) return "noBasicNet";
  if (model.scoreType === "TYT") return null;
  const fieldSubjects = model.subjects.filter(({ session }) => session !== "TYT");
  return hasMinimumTestNet(fieldSubjects, nets) ? null : "noFieldNet";
}
