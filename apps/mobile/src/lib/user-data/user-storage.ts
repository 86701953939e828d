import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";

import { i18n } from "@/i18n";

import { showToast } from "../toast";

export const USER_KEY_PREFIX = "siram:user:";

export type StorageSnapshot = ReadonlyMap<string, string>;

/** Every user key as hydration read it; null until then. The typed stores derive from it. */
export const useStorageSnapshot = create<StorageSnapshot | null>(() => null);

// Changes stay pending until storage accepts them, so that the next flush retries a failed one.
const pendingWrites = new Map<string, string>();
const pendingRemovals = new Set<string>();
let lastOperation: Promise<void> = Promise.resolve();

function enqueueOperation(operation: () => Promise<void>): Promise<void> {
  lastOperation = lastOperation.then(operation, operation);
  return lastOperation;
}

async function listUserKeys(): Promise<string[]> {
  const keys = await AsyncStorage.getAllKeys();
  return keys.filter((key) => key.startsWith(USER_KEY_PREFIX));
}

function replaceSnapshot(snapshot: StorageSnapshot): void {
  pendingWrites.clear();
  pendingRemovals.clear();
  useStorageSnapshot.setState(snapshot, true);
}

export function hydrateUserData(): Promise<void> {
  return enqueueOperation(async () => {
    const entries = await AsyncStorage.multiGet(await listUserKeys());
    replaceSnapshot(new Map(entries.map(([key, text]) => [key, text ?? ""])));
  });
}

export function deleteUserData(): Promise<void> {
  return enqueueOperation(async () => {
    const keys = await listUserKeys();
    if (keys.length > 0) await AsyncStorage.multiRemove(keys);
    replaceSnapshot(new Map());
  });
}

async function flushChanges(): Promise<void> {
  // Removals go first: on a full device they free the space that the writes need.
  for (const key of pendingRemovals) {
    await AsyncStorage.removeItem(key);
    pendingRemovals.delete(key);
  }
  for (const [key, text] of pendingWrites) {
    await AsyncStorage.setItem(key, text);
    if (pendingWrites.get(key) === text) pendingWrites.delete(key);
  }
}

function scheduleFlush(): void {
  enqueueOperation(flushChanges).catch(() =>
    showToast({
      tone: "error",
      message: i18n.t("common.storage.writeFailed"),
      action: { label: i18n.t("common.retry"), onPress: scheduleFlush },
    }),
  );
}

function assertHydrated(key: string): void {
  if (!useStorageSnapshot.getState()) {
    throw new Error(`key "${key}" was changed before hydrateUserData finished`);
  }
}

export function writeUserKey(key: string, text: string): void {
  assertHydrated(key);
  pendingRemovals.delete(key);
  pendingWrites.set(key, text);
  scheduleFlush();
}

export function removeUserKey(key: string): void {
  assertHydrated(key);
  pendingWrites.delete(key);
  pendingRemovals.add(key);
  scheduleFlush();
}
