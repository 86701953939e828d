import { type CacheStorage, removeCacheKeys } from "./cache/cache-storage";
import { saveCatalogueCache, saveLastSyncAt } from "./cache/catalogue-cache";
import { type Catalogue, indexCatalogueInBatches } from "./catalogue";
import type { CatalogueApi } from "./catalogue-api";
import { isNewerVersion } from "./catalogue-version";

export type SyncResult =
  | { outcome: "checkFailed" }
  | { outcome: "upToDate"; lastSyncAt: string }
  | { outcome: "downloadFailed" }
  | { outcome: "storageFailed"; catalogue: Catalogue }
  | { outcome: "updated"; catalogue: Catalogue; lastSyncAt: string };

/**
 * Caches the server's catalogue when it is newer than `cachedVersion`, which is undefined when
 * there is no readable cache. Never rejects.
 */
export async function syncCatalogue(
  api: CatalogueApi,
  storage: CacheStorage,
  cachedVersion: string | undefined,
): Promise<SyncResult> {
  const versionInfo = await api.getVersion().catch(() => undefined);
  if (!versionInfo) return { outcome: "checkFailed" };

  const { catalogueVersion } = versionInfo;
  const lastSyncAt = new Date().toISOString();
  if (cachedVersion && !isNewerVersion(catalogueVersion, cachedVersion)) {
    await saveLastSyncAt(storage, lastSyncAt);
    return { outcome: "upToDate", lastSyncAt };
  }

  const document = await api.getCatalogue(catalogueVersion).catch(() => undefined);
  if (document?.examConfig.catalogueVersion !== catalogueVersion)
    return { outcome: "downloadFailed" };

  const catalogue = await indexCatalogueInBatches(document);
  try {
    // An unreadable cache would only take up the space that its replacement needs.
    if (!cachedVersion) await removeCacheKeys(storage);
    await saveCatalogueCache(storage, document, lastSyncAt);
  } catch {
    return { outcome: "storageFailed", catalogue };
  }
  return { outcome: "updated", catalogue, lastSyncAt };
}
