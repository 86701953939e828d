import { NARROW_RESTRICTIONS } from "@/features/admission/restrictions";
import { NO_FILTERS, type ProgrammeFilters } from "@/features/explore/filters/programme-filters";

/** A restricted quota has a far easier cut-off than its open twin, and would look like a bargain. */
export const DEFAULT_ROBOT_FILTERS: ProgrammeFilters = {
  ...NO_FILTERS,
  hiddenRestrictions: NARROW_RESTRICTIONS,
};

/** Leaves out universities abroad, and open and distance education, unless they are selected. */
export function applyDefaultExclusions(filters: ProgrammeFilters): ProgrammeFilters {
  const { universityKinds, educationTypes } = filters;
  return {
    ...filters,
    universityKinds: universityKinds.length > 0 ? universityKinds : ["state", "foundation", "trnc"],
    educationTypes: educationTypes.length > 0 ? educationTypes : ["formal", "evening"],
  };
}
