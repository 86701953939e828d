import type { admission as english } from "../en/admission";

export const admission: typeof english = {};
