/** Compares numeric segments: "2025.10" is newer than "2025.9", and "2025" equals "2025.0". */
export function isNewerVersion(version: string, otherVersion: string): boolean {
  const otherSegments = otherVersion.split(".").map(Number);
  for (const [index, segment] of version.split(".").map(Number).entries()) {
    const otherSegment = otherSegments[index] ?? 0;
    if (segment !== otherSegment) return segment > otherSegment;
  }
  return false;
}
