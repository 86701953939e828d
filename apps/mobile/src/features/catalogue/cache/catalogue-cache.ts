import { mapBatches } from "../batches";
import { type Catalogue, createCatalogueBuilder, type ReferenceData } from "../catalogue";
import type { CatalogueDocument, Condition } from "../types";
import {
  type CacheStorage,
  readPointer,
  readSection,
  removeUnreferencedChunks,
  type Section,
  writePointer,
  writeSection,
} from "./cache-storage";
import {
  createProgrammeEncoder,
  decodeProgramme,
  type Dictionaries,
  type ProgrammeRow,
} from "./programme-rows";

/** A section is encoded, and later decoded, in one task. */
const PROGRAMMES_PER_SECTION = 500;

/**
 * Returns undefined when nothing is cached, and rejects when the cache is unreadable.
 * `onReferenceData` is called before the programmes are read.
 */
export async function loadCatalogueCache(
  storage: CacheStorage,
  onReferenceData?: (referenceData: ReferenceData, lastSyncAt: string) => void,
): Promise<Catalogue | undefined> {
  const pointer = await readPointer(storage);
  if (!pointer) return undefined;
  const referenceData = await readSection<ReferenceData>(storage, pointer.reference);
  onReferenceData?.(referenceData, pointer.lastSyncAt);

  const conditions = await readSection<Condition[]>(storage, pointer.conditions);
  const dictionaries = await readSection<Dictionaries>(storage, pointer.dictionaries);
  const { catalogue, addProgramme } = createCatalogueBuilder({ ...referenceData, conditions });
  for (const section of pointer.programmes) {
    const rows = await readSection<ProgrammeRow[]>(storage, section);
    for (const row of rows) addProgramme(decodeProgramme(row, dictionaries));
  }
  return catalogue;
}

/** Decodes the lazy histories ahead of the robot, which reads thousands. Rejects on a corrupt one. */
export async function decodeHistories({ programmes }: Catalogue): Promise<void> {
  await mapBatches(programmes, PROGRAMMES_PER_SECTION, (batch) =>
    batch.map(({ history }) => history),
  );
}

async function writeSections(storage: CacheStorage, document: CatalogueDocument) {
  const { programmes, conditions, ...header } = document;
  const referenceData: ReferenceData = { ...header, programmeCount: programmes.length };
  const writeVersionedSection = (name: string, value: unknown) =>
    writeSection(storage, `${header.examConfig.catalogueVersion}:${name}`, value);

  const { dictionaries, encodeProgramme } = createProgrammeEncoder();
  const rowBatches = await mapBatches(programmes, PROGRAMMES_PER_SECTION, (batch) =>
    batch.map(encodeProgramme),
  );
  const programmeSections: Section[] = [];
  for (const [index, rows] of rowBatches.entries()) {
    programmeSections.push(await writeVersionedSection(`programmes-${index}`, rows));
  }
  return {
    reference: await writeVersionedSection("reference", referenceData),
    conditions: await writeVersionedSection("conditions", conditions),
    dictionaries: await writeVersionedSection("dictionaries", dictionaries),
    programmes: programmeSections,
  };
}

/** Atomic: the cached version stays whole and in use until the one pointer key is switched. */
export async function saveCatalogueCache(
  storage: CacheStorage,
  document: CatalogueDocument,
  lastSyncAt: string,
): Promise<void> {
  try {
    const sections = await writeSections(storage, document);
    const { catalogueVersion } = document.examConfig;
    await writePointer(storage, { catalogueVersion, lastSyncAt, ...sections });
  } finally {
    await removeUnreferencedChunks(storage);
  }
}

/** Never rejects. */
export async function saveLastSyncAt(storage: CacheStorage, lastSyncAt: string): Promise<void> {
  try {
    const pointer = await readPointer(storage);
    if (pointer) await writePointer(storage, { ...pointer, lastSyncAt });
  } catch {
    // The cache is still current; only the time shown after a restart is an earlier one.
  }
}
