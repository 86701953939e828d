import type { CacheStorage } from "@/features/catalogue/cache/cache-storage";
import { sumBy } from "@/lib/arrays";

import appConfig from "../../app.json";

const MEBIBYTE = 1024 * 1024;
const MAX_READABLE_VALUE_BYTES = 2 * MEBIBYTE;

const [, { sizeInMegabytes }] = appConfig.expo.plugins.find(([name]) =>
  name.endsWith("with-async-storage-size"),
);

/**
 * AsyncStorage with Android's limits: a write fails when the database is full, and a value over
 * 2 MB is accepted but cannot be read back. Values pass through UTF-8, as they do in SQLite.
 */
export class AndroidStorage implements CacheStorage {
  maxTotalBytes = sizeInMegabytes * MEBIBYTE;
  private readonly values = new Map<string, Buffer>();

  async getItem(key: string) {
    const value = this.values.get(key);
    if (value && value.length > MAX_READABLE_VALUE_BYTES) {
      throw new Error("Row too big to fit into CursorWindow");
    }
    return value?.toString() ?? null;
  }

  async setItem(key: string, text: string) {
    const value = Buffer.from(text);
    const replacedBytes = this.values.get(key)?.length ?? 0;
    if (this.getTotalBytes() - replacedBytes + value.length > this.maxTotalBytes) {
      throw new Error("database or disk is full (code 13 SQLITE_FULL)");
    }
    this.values.set(key, value);
  }

  async getAllKeys() {
    return [...this.values.keys()];
  }

  async multiRemove(keys: readonly string[]) {
    for (const key of keys) this.values.delete(key);
  }

  getTotalBytes() {
    return sumBy([...this.values.values()], (value) => value.length);
  }

  getMaxValueBytes() {
    return Math.max(...[...this.values.values()].map((value) => value.length));
  }
}
