import NetInfo from "@react-native-community/netinfo";
import { create } from "zustand";
import { useShallow } from "zustand/react/shallow";

import type { Catalogue, ReferenceData } from "./catalogue";
import type { CatalogueApi } from "./catalogue-api";
import { INITIAL_STATE, type SyncStatus } from "./catalogue-state";
import { SyncController } from "./sync-controller";

const useStore = create(() => INITIAL_STATE);

let activeController: SyncController | undefined;

/** Resets the state, loads the cache, syncs and watches connectivity. Returns a stop function. */
export function startCatalogue(api: CatalogueApi): () => void {
  const controller = new SyncController(api, useStore);
  activeController = controller;
  useStore.setState(INITIAL_STATE);
  controller.start();

  // By default NetInfo polls a Google address on iOS. `isConnected` needs no request.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const unsubscribe = NetInfo.addEventListener(
    ({ isConnected }) => void controller.handleConnectivityChange(isConnected === false),
  );

  return () => {
    controller.stop();
    unsubscribe();
  };
}

/** The manual check, which always ends in a toast. It joins a sync that is in progress. */
export function checkForUpdate(): Promise<void> {
  if (!activeController) throw new Error("checkForUpdate was called before startCatalogue");
  return activeController.checkForUpdate();
}

export function useReferenceData(): ReferenceData | null {
  return useStore((state) => state.referenceData);
}

export function useCatalogue(): Catalogue | null {
  return useStore((state) => state.catalogue);
}

export function useSyncStatus(): SyncStatus {
  return useStore(
    useShallow(({ isSyncing, isOffline, isOutdated, lastSyncAt }) => ({
      isSyncing,
      isOffline,
      isOutdated,
      lastSyncAt,
    })),
  );
}
