import NetInfo from "@react-native-community/netinfo";
import { create } from "zustand";
import { useShallow } from "zustand/react/shallow";

import { i18n } from "@/i18n";
import { showToast } from "@/lib/toast";

import { type Catalogue, indexCatalogue, type ReferenceData } from "./catalogue";
import type { CatalogueApi } from "./catalogue-api";
import { isNewerVersion } from "./catalogue-version";

interface SyncStatus {
  isSyncing: boolean;
  isOffline: boolean;
  /** A newer version is known and could not be downloaded. */
  isOutdated: boolean;
  /** ISO time of the last successful check. */
  lastSyncAt: string | null;
}

interface CatalogueState extends SyncStatus {
  referenceData: ReferenceData | null;
  catalogue: Catalogue | null;
}

const useStore = create<CatalogueState>(() => ({
  referenceData: null,
  catalogue: null,
  isSyncing: true,
  isOffline: false,
  isOutdated: false,
  lastSyncAt: null,
}));

let activeRun: { api: CatalogueApi } | undefined;

async function syncCatalogue(isManual: boolean): Promise<void> {
  const run = activeRun;
  if (!run) return;
  useStore.setState({ isSyncing: true });
  try {
    const { catalogueVersion } = await run.api.getVersion();
    let { catalogue } = useStore.getState();
    if (!catalogue || isNewerVersion(catalogueVersion, catalogue.examConfig.catalogueVersion)) {
      catalogue = indexCatalogue(await run.api.getCatalogue(catalogueVersion));
    }
    if (run !== activeRun) return;
    const lastSyncAt = new Date().toISOString();
    useStore.setState({ catalogue, referenceData: catalogue, lastSyncAt, isSyncing: false });
    if (isManual) showToast({ tone: "success", message: i18n.t("catalogue.sync.upToDate") });
  } catch {
    if (run !== activeRun) return;
    useStore.setState({ isSyncing: false });
    showToast({ tone: "error", message: i18n.t("catalogue.sync.updateFailed") });
  }
}

export function startCatalogue(api: CatalogueApi): () => void {
  activeRun = { api };
  useStore.setState(useStore.getInitialState());
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const unsubscribe = NetInfo.addEventListener(({ isConnected }) =>
    useStore.setState({ isOffline: isConnected === false }),
  );
  void syncCatalogue(false);
  return () => {
    activeRun = undefined;
    unsubscribe();
  };
}

export function checkForUpdate(): Promise<void> {
  return syncCatalogue(true);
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
