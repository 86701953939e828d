import AsyncStorage from "@react-native-async-storage/async-storage";
import { renderHook, waitFor } from "@testing-library/react-native";
import { useEffect } from "react";

import type { CatalogueApi } from "@/features/catalogue/catalogue-api";
import {
  startCatalogue,
  useCatalogue,
  useReferenceData,
  useSyncStatus,
} from "@/features/catalogue/catalogue-store";
import { hideToast, useToast } from "@/lib/toast";

import { FakeCatalogueApi } from "../../dev/fake-catalogue-api";
import { buildCatalogueDocument } from "../../dev/fixtures";

export function buildVersion(catalogueVersion: string) {
  return buildCatalogueDocument({ examConfig: { catalogueVersion } });
}

export function createFailingApi() {
  const api = new FakeCatalogueApi();
  api.scenario = "error";
  return api;
}

/** Starts the catalogue layer as App does, without the screens. */
export function mountCatalogue(api: CatalogueApi) {
  hideToast();
  const { result, unmount } = renderHook(() => {
    useEffect(() => startCatalogue(api), []);
    return {
      ...useSyncStatus(),
      referenceData: useReferenceData(),
      version: useCatalogue()?.examConfig.catalogueVersion,
      toast: useToast()?.message,
    };
  });
  const waitForSync = () => waitFor(() => expect(result.current.isSyncing).toBe(false));
  return { result, unmount, waitForSync };
}

/** One launch, from start to exit. Returns the state after its sync. */
export async function runLaunch(api: CatalogueApi = new FakeCatalogueApi()) {
  const { result, unmount, waitForSync } = mountCatalogue(api);
  await waitForSync();
  unmount();
  return result.current;
}

/** The version that a launch without a server opens. */
export async function getCachedVersion() {
  return (await runLaunch(createFailingApi())).version;
}

export async function readStorage(keyPrefix = "") {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
  return Object.fromEntries(await AsyncStorage.multiGet(keys));
}

export function createDeferred() {
  const deferred = {};
  const promise = new Promise((resolve, reject) => Object.assign(deferred, { resolve, reject }));
  return { ...deferred, promise };
}
