import type { robot as english } from "../en/robot";

export const robot: typeof english = {};
