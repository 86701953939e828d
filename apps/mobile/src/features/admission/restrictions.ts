import { type Restriction, RESTRICTIONS } from "@/features/catalogue/types";

/** The restrictions that exclude many candidates. Nearly all candidates are Turkish nationals. */
export const NARROW_RESTRICTIONS: Restriction[] = RESTRICTIONS.filter(
  (restriction) => restriction !== "turkish_nationals",
);
