import type { Catalogue, ReferenceData } from "./catalogue";
import type { SyncResult } from "./sync-catalogue";

export interface SyncStatus {
  /** The cache is being read, or the server is being checked. */
  isSyncing: boolean;
  isOffline: boolean;
  /** A newer version is known and could not be downloaded. */
  isOutdated: boolean;
  /** ISO time of the last successful check. */
  lastSyncAt: string | null;
}

export interface CatalogueState extends SyncStatus {
  referenceData: ReferenceData | null;
  catalogue: Catalogue | null;
  /** Undefined without a readable cache, even when `catalogue` is held in memory. */
  cachedVersion: string | undefined;
}

export const INITIAL_STATE: CatalogueState = {
  referenceData: null,
  catalogue: null,
  cachedVersion: undefined,
  isSyncing: true,
  isOffline: false,
  isOutdated: false,
  lastSyncAt: null,
};

export function getStateChanges(result: SyncResult, hadCache: boolean): Partial<CatalogueState> {
  switch (result.outcome) {
    case "checkFailed":
      return {};
    case "upToDate":
      return { lastSyncAt: result.lastSyncAt, isOutdated: false };
    case "downloadFailed":
      return { isOutdated: hadCache };
    case "storageFailed":
      // Without a cache, the download serves from memory so that a full device is not locked out.
      return hadCache
        ? { isOutdated: true }
        : { catalogue: result.catalogue, referenceData: result.catalogue };
    case "updated":
      return {
        catalogue: result.catalogue,
        referenceData: result.catalogue,
        cachedVersion: result.catalogue.examConfig.catalogueVersion,
        lastSyncAt: result.lastSyncAt,
        isOutdated: false,
      };
  }
}
