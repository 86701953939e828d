export const robot = {};
