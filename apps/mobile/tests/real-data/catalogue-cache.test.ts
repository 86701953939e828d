import { loadCatalogueCache } from "@/features/catalogue/cache/catalogue-cache";
import { syncCatalogue } from "@/features/catalogue/sync-catalogue";

import { exportCatalogueJson } from "./export-catalogue";
import { FakeCatalogueApi } from "../../dev/fake-catalogue-api";
import { AndroidStorage } from "../support/android-storage";

// Parsed without the app's schemas, so that a field which they drop fails the comparison.
const document = JSON.parse(exportCatalogueJson());

async function createSyncedStorage(syncedDocument) {
  const storage = new AndroidStorage();
  const { outcome } = await syncCatalogue(new FakeCatalogueApi(syncedDocument), storage, undefined);
  expect(outcome).toBe("updated");
  return storage;
}

it("reads back the whole real catalogue unchanged", async () => {
  const { programmes, conditions, ...referenceData } = document;
  const storage = await createSyncedStorage(document);

  const catalogue = await loadCatalogueCache(storage);

  expect(catalogue).toMatchObject(referenceData);
  expect(catalogue.programmes).toEqual(programmes);
  expect([...catalogue.conditionTextsByCode]).toEqual(
    conditions.map(({ code, text }) => [code, text]),
  );
});

it("stores no value over 500 KB", async () => {
  const storage = await createSyncedStorage(document);

  expect(storage.getMaxValueBytes()).toBeLessThanOrEqual(500_000);
});

it("stores under 4 MB when every programme has a forecast and an upcoming quota", async () => {
  const programmes = document.programmes.map((programme) => ({
    forecast: { cutoffRank: 1_234_000, logisticScale: 0.123 },
    upcomingQuota: 1_000,
    ...programme,
  }));

  const storage = await createSyncedStorage({ ...document, programmes });

  expect(storage.getTotalBytes()).toBeLessThan(4_000_000);
});

it("replaces the real catalogue with a newer version and frees the old one's space", async () => {
  const storage = await createSyncedStorage(document);
  const examConfig = { ...document.examConfig, catalogueVersion: "9999.1" };
  const api = new FakeCatalogueApi({ ...document, examConfig });

  await syncCatalogue(api, storage, document.examConfig.catalogueVersion);

  const catalogue = await loadCatalogueCache(storage);
  expect(catalogue.examConfig.catalogueVersion).toBe("9999.1");
  expect(storage.getTotalBytes()).toBeLessThan(4_000_000);
});
