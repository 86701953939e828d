import { isNewerVersion } from "./catalogue-version";

it.each([
  ["2025.10", "2025.9", true],
  ["2025.9", "2025.10", false],
  ["2026.0", "2025.12", true],
  ["2025.3", "2025.3", false],
  ["2025.3.1", "2025.3", true],
  ["2025.3", "2025.3.1", false],
  ["2025.0", "2025", false],
])("isNewerVersion(%s, %s) returns %s", (version, otherVersion, expected) => {
  expect(isNewerVersion(version, otherVersion)).toBe(expected);
});
