import * as v from "valibot";

import { splitIntoChunks } from "./chunks";

/** The part of AsyncStorage that the cache uses. */
export interface CacheStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

/** Raising this needs a reader for the old format, or an offline device loses its catalogue. */
const FORMAT_VERSION = 1;
const KEY_PREFIX = "siram:catalogue:";
const POINTER_KEY = `${KEY_PREFIX}pointer`;

/** One JSON text, stored as one or more chunks. */
const sectionSchema = v.object({ name: v.string(), chunkLengths: v.array(v.number()) });

const pointerSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({
    formatVersion: v.literal(FORMAT_VERSION),
    catalogueVersion: v.string(),
    lastSyncAt: v.pipe(v.string(), v.isoTimestamp()),
    reference: sectionSchema,
    conditions: sectionSchema,
    dictionaries: sectionSchema,
    programmes: v.array(sectionSchema),
  }),
);

export type Section = v.InferOutput<typeof sectionSchema>;
type CachePointer = Omit<v.InferOutput<typeof pointerSchema>, "formatVersion">;

function getChunkKey(sectionName: string, chunkIndex: number): string {
  return `${KEY_PREFIX}${sectionName}:${chunkIndex}`;
}

/** Returns undefined when the pointer is absent, corrupt or of another format version. */
export async function readPointer(storage: CacheStorage): Promise<CachePointer | undefined> {
  const result = v.safeParse(pointerSchema, await storage.getItem(POINTER_KEY));
  return result.success ? result.output : undefined;
}

export function writePointer(storage: CacheStorage, pointer: CachePointer): Promise<void> {
  return storage.setItem(
    POINTER_KEY,
    JSON.stringify({ formatVersion: FORMAT_VERSION, ...pointer }),
  );
}

/**
 * `Value` is not checked against a schema: it was validated before it was written, and validating
 * it again would multiply the launch time. A missing or resized chunk, or invalid JSON, rejects.
 */
export async function readSection<Value>(storage: CacheStorage, section: Section): Promise<Value> {
  let json = "";
  for (const [chunkIndex, expectedLength] of section.chunkLengths.entries()) {
    const key = getChunkKey(section.name, chunkIndex);
    const chunk = (await storage.getItem(key)) ?? "";
    if (chunk.length !== expectedLength) {
      throw new Error(`chunk "${key}" has length ${chunk.length}, expected ${expectedLength}`);
    }
    json += chunk;
  }
  return JSON.parse(json);
}

export async function writeSection(
  storage: CacheStorage,
  name: string,
  value: unknown,
): Promise<Section> {
  const chunks = splitIntoChunks(JSON.stringify(value));
  for (const [chunkIndex, chunk] of chunks.entries()) {
    await storage.setItem(getChunkKey(name, chunkIndex), chunk);
  }
  return { name, chunkLengths: chunks.map((chunk) => chunk.length) };
}

function listReferencedKeys({
  reference,
  conditions,
  dictionaries,
  programmes,
}: CachePointer): string[] {
  const chunkKeys = [reference, conditions, dictionaries, ...programmes].flatMap((section) =>
    section.chunkLengths.map((_, chunkIndex) => getChunkKey(section.name, chunkIndex)),
  );
  return [POINTER_KEY, ...chunkKeys];
}

export async function removeCacheKeys(
  storage: CacheStorage,
  retainedKeys: string[] = [],
): Promise<void> {
  const allKeys = await storage.getAllKeys();
  const keys = allKeys.filter((key) => key.startsWith(KEY_PREFIX) && !retainedKeys.includes(key));
  if (keys.length > 0) await storage.multiRemove(keys);
}

/** Frees the space of replaced versions and interrupted writes. Never rejects. */
export async function removeUnreferencedChunks(storage: CacheStorage): Promise<void> {
  try {
    const pointer = await readPointer(storage);
    await removeCacheKeys(storage, pointer && listReferencedKeys(pointer));
  } catch {
    // Leftover chunks are never read, and the next launch removes them.
  }
}
