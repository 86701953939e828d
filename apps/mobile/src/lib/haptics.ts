import { selectionAsync } from "expo-haptics";

export function playHaptic(): void {
  // A device without a haptic engine rejects; the action itself must still go ahead.
  selectionAsync().catch(() => undefined);
}
