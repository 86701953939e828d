import AsyncStorage from "@react-native-async-storage/async-storage";
import type { StoreApi } from "zustand";

import { showToast } from "@/lib/toast";

import { type CacheStorage, removeUnreferencedChunks } from "./cache/cache-storage";
import { decodeHistories, loadCatalogueCache } from "./cache/catalogue-cache";
import type { CatalogueApi } from "./catalogue-api";
import { type CatalogueState, getStateChanges } from "./catalogue-state";
import { syncCatalogue } from "./sync-catalogue";
import { getSyncToast } from "./sync-toast";

/** Runs one sync at a time. After `stop`, work in progress changes neither `store` nor storage. */
export class SyncController {
  private isStopped = false;
  private isRetryNeeded = false;
  private isManualCheckPending = false;
  private pendingSync: Promise<void> | undefined;

  private readonly storage: CacheStorage = {
    getItem: (key) => this.getStorage().getItem(key),
    setItem: (key, value) => this.getStorage().setItem(key, value),
    getAllKeys: () => this.getStorage().getAllKeys(),
    multiRemove: (keys) => this.getStorage().multiRemove(keys),
  };

  constructor(
    private readonly api: CatalogueApi,
    private readonly store: StoreApi<CatalogueState>,
  ) {}

  start(): void {
    this.pendingSync = this.loadCache().then(() => this.runSync());
  }

  stop(): void {
    this.isStopped = true;
  }

  checkForUpdate(): Promise<void> {
    this.isManualCheckPending = true;
    return this.requestSync();
  }

  async handleConnectivityChange(isOffline: boolean): Promise<void> {
    const isReconnected = this.store.getState().isOffline && !isOffline;
    this.setState({ isOffline });
    if (!isReconnected) return;
    // A sync that began offline may be about to fail.
    await this.pendingSync;
    if (this.isRetryNeeded) await this.requestSync();
  }

  private requestSync(): Promise<void> {
    this.pendingSync ??= this.runSync();
    return this.pendingSync;
  }

  private async loadCache(): Promise<void> {
    try {
      const catalogue = await loadCatalogueCache(this.storage, (referenceData, lastSyncAt) =>
        this.setState({ referenceData, lastSyncAt }),
      );
      if (catalogue) {
        this.setState({ catalogue });
        await decodeHistories(catalogue);
        this.setState({ cachedVersion: catalogue.examConfig.catalogueVersion });
      }
    } catch {
      // An unreadable cache counts as none, so the sync that follows downloads a new one.
      this.setState({ referenceData: null, catalogue: null, lastSyncAt: null });
    }
    await removeUnreferencedChunks(this.storage);
  }

  private async runSync(): Promise<void> {
    if (this.isStopped) return;
    this.setState({ isSyncing: true });
    const { cachedVersion } = this.store.getState();
    const result = await syncCatalogue(this.api, this.storage, cachedVersion);
    if (this.isStopped) return;

    const hadCache = cachedVersion !== undefined;
    const toast = getSyncToast(result, { isManual: this.isManualCheckPending, hadCache });
    this.pendingSync = undefined;
    this.isManualCheckPending = false;
    this.isRetryNeeded = result.outcome === "checkFailed" || result.outcome === "downloadFailed";
    this.setState({ ...getStateChanges(result, hadCache), isSyncing: false });
    if (toast) showToast(toast);
  }

  private setState(changes: Partial<CatalogueState>): void {
    if (!this.isStopped) this.store.setState(changes);
  }

  private getStorage(): CacheStorage {
    if (this.isStopped) throw new Error("storage was accessed after the sync controller stopped");
    return AsyncStorage;
  }
}
