export * from "./color-scheme";
export type { AccentName, Colors } from "./colors";
export * from "./tokens";
export * from "./window-class";
