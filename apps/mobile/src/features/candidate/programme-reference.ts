import * as v from "valibot";

import { type Catalogue, getUniversity } from "@/features/catalogue/catalogue";
import type { Programme } from "@/features/catalogue/types";

/** How user data points at a programme. The names keep it readable without a catalogue. */
export const programmeReferenceSchema = v.object({
  programmeCode: v.string(),
  programmeName: v.string(),
  universityName: v.string(),
});

export type ProgrammeReference = v.InferOutput<typeof programmeReferenceSchema>;

export function createProgrammeReference(
  catalogue: Catalogue,
  programme: Programme,
): ProgrammeReference {
  return {
    programmeCode: programme.code,
    programmeName: programme.name,
    universityName: getUniversity(catalogue, programme).name,
  };
}

export function formatFullName({ universityName, programmeName }: ProgrammeReference): string {
  return `${universityName} – ${programmeName}`;
}

/** Finds a programme by its code, or by the code that it had before it was renumbered. */
export function resolveProgrammeCode(catalogue: Catalogue, code: string): Programme | undefined {
  return catalogue.programmesByCode.get(code) ?? catalogue.programmesByPreviousCode.get(code);
}
