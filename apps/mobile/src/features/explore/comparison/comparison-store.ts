import * as v from "valibot";

import type { Catalogue } from "@/features/catalogue/catalogue";
import type { Programme } from "@/features/catalogue/types";
import { createValueStore } from "@/lib/user-data/persisted-stores";

export const MAX_COMPARED_COUNT = 3;

const comparedCodesStore = createValueStore("compared-programmes", v.array(v.string()), []);

/** Leaves out programmes that `catalogue` no longer has. */
export function useComparedProgrammes(catalogue: Catalogue | null): Programme[] {
  return comparedCodesStore
    .useValue()
    .flatMap((code) => catalogue?.programmesByCode.get(code) ?? []);
}

export function setComparedProgrammes(programmes: Programme[]): void {
  comparedCodesStore.setValue(programmes.map(({ code }) => code));
}
