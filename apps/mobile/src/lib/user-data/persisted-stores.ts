import type { GenericSchema } from "valibot";
import { create } from "zustand";

import { decodeStoredValue, encodeStoredValue } from "./stored-format";
import {
  removeUserKey,
  type StorageSnapshot,
  USER_KEY_PREFIX,
  useStorageSnapshot,
  writeUserKey,
} from "./user-storage";

/** By store name: whether hydration met a value that failed its schema check. */
const useUnreadableFlags = create<Record<string, boolean>>(() => ({}));

export function useHasUnreadableData(): boolean {
  return useUnreadableFlags((flags) => Object.values(flags).includes(true));
}

function observeSnapshot(listener: (snapshot: StorageSnapshot) => void): void {
  const notifyListener = () => listener(useStorageSnapshot.getState() ?? new Map());
  notifyListener();
  useStorageSnapshot.subscribe(notifyListener);
}

interface StoredRecord {
  id: string;
  createdAt: string;
}

function sortNewestFirst<Item extends StoredRecord>(records: Item[]): Item[] {
  return records.sort((left, right) => Date.parse(right.createdAt) - Date.parse(left.createdAt));
}

/**
 * A collection, newest first. Each record has its own storage key, so no value nears Android's
 * size limit, and an unreadable record stays untouched while the others load.
 */
export function createRecordStore<Item extends StoredRecord>(
  name: string,
  schema: GenericSchema<unknown, Item>,
) {
  const keyPrefix = `${USER_KEY_PREFIX}${name}:`;
  const useStore = create<{ records: Item[] }>(() => ({ records: [] }));
  const getRecords = () => useStore.getState().records;
  const findRecord = (id: string | undefined) => getRecords().find((record) => record.id === id);

  observeSnapshot((snapshot) => {
    const decodedRecords = [...snapshot]
      .filter(([key]) => key.startsWith(keyPrefix))
      .map(([, text]) => decodeStoredValue(text, schema));
    const records = decodedRecords.filter((record) => record !== undefined);
    useStore.setState({ records: sortNewestFirst(records) });
    useUnreadableFlags.setState({ [name]: records.length < decodedRecords.length });
  });

  return {
    useRecords: () => useStore((state) => state.records),
    useRecord: (id: string | undefined) => useStore(() => findRecord(id)),
    findRecord,
    /** Inserts `record`, or replaces the one with the same `id`. */
    saveRecord(record: Item): void {
      writeUserKey(keyPrefix + record.id, encodeStoredValue(record));
      const otherRecords = getRecords().filter(({ id }) => id !== record.id);
      useStore.setState({ records: sortNewestFirst([record, ...otherRecords]) });
    },
    removeRecord(id: string): void {
      removeUserKey(keyPrefix + id);
      useStore.setState({ records: getRecords().filter((record) => record.id !== id) });
    },
  };
}

/** One value under one key. An unreadable value is copied aside before the key is reused. */
export function createValueStore<Value>(
  name: string,
  schema: GenericSchema<unknown, Value>,
  defaultValue: NoInfer<Value>,
) {
  const key = USER_KEY_PREFIX + name;
  const useStore = create<{ value: Value }>(() => ({ value: defaultValue }));
  let unreadableText: string | undefined;

  observeSnapshot((snapshot) => {
    const text = snapshot.get(key);
    const value = text === undefined ? defaultValue : decodeStoredValue(text, schema);
    unreadableText = value === undefined ? text : undefined;
    useStore.setState({ value: value === undefined ? defaultValue : value });
    useUnreadableFlags.setState({ [name]: unreadableText !== undefined });
  });

  return {
    useValue: () => useStore((state) => state.value),
    getValue: () => useStore.getState().value,
    setValue(value: Value): void {
      if (unreadableText !== undefined) {
        writeUserKey(`${USER_KEY_PREFIX}unreadable:${name}:${Date.now()}`, unreadableText);
        unreadableText = undefined;
      }
      writeUserKey(key, encodeStoredValue(value));
      useStore.setState({ value });
    },
  };
}
