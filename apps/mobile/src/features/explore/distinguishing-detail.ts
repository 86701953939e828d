import type { Catalogue } from "@/features/catalogue/catalogue";
import type { Programme } from "@/features/catalogue/types";

function hasSameSummary(left: Programme, right: Programme): boolean {
  return (
    left.department === right.department &&
    left.city === right.city &&
    left.tuition === right.tuition &&
    left.language === right.language &&
    left.educationType === right.educationType &&
    String(left.restrictions) === String(right.restrictions)
  );
}

/** The name, faculty or code that tells `programme` from look-alikes at its university, if any. */
export function getDistinguishingDetail(
  catalogue: Catalogue,
  programme: Programme,
): string | undefined {
  const siblings = catalogue.programmesByUniversity.get(programme.universityCode) ?? [];
  const similarProgrammes = siblings.filter(
    (other) => other !== programme && hasSameSummary(other, programme),
  );
  if (similarProgrammes.length === 0) return undefined;

  const namesakes = similarProgrammes.filter(({ name }) => name === programme.name);
  if (namesakes.length === 0) return programme.name;
  const hasOwnFaculty = namesakes.every(({ faculty }) => faculty !== programme.faculty);
  return hasOwnFaculty && programme.faculty ? programme.faculty : programme.code;
}
