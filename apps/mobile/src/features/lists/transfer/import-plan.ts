import {
  createProgrammeReference,
  type ProgrammeReference,
  resolveProgrammeCode,
} from "@/features/candidate/programme-reference";
import type { Catalogue } from "@/features/catalogue/catalogue";

import { MAX_ENTRY_COUNT } from "../preference-list";

export const SKIP_REASONS = ["unknown", "duplicate", "surplus"] as const;

export interface ImportPlan {
  entries: ProgrammeReference[];
  skippedCodes: Record<(typeof SKIP_REASONS)[number], string[]>;
}

export function planImport(codes: string[], catalogue: Catalogue): ImportPlan {
  const entries: ProgrammeReference[] = [];
  const skippedCodes: ImportPlan["skippedCodes"] = { unknown: [], duplicate: [], surplus: [] };
  const seenCodes = new Set<string>();
  for (const code of codes) {
    const programme = resolveProgrammeCode(catalogue, code);
    if (seenCodes.has(code)) skippedCodes.duplicate.push(code);
    else if (!programme) skippedCodes.unknown.push(code);
    else if (entries.length === MAX_ENTRY_COUNT) skippedCodes.surplus.push(code);
    // A renumbered programme keeps the pasted code; its entry then offers the new one.
    else entries.push({ ...createProgrammeReference(catalogue, programme), programmeCode: code });
    seenCodes.add(code);
  }
  return { entries, skippedCodes };
}
