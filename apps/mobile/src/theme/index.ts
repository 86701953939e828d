export * from "./color-scheme";
export { type AccentName, type ForegroundColor, getForegroundColor } from "./colors";
export * from "./tokens";
export * from "./window-class";
