import type { candidate as english } from "../en/candidate";

export const candidate: typeof english = {};
