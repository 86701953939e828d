import AsyncStorage from "@react-native-async-storage/async-storage";
import { renderHook } from "@testing-library/react-native";
import * as v from "valibot";

import { createRecordStore, createValueStore, useHasUnreadableData } from "./persisted-stores";
import { hydrateUserData } from "./user-storage";

const noteStore = createRecordStore("note", v.object({ id: v.string(), createdAt: v.string() }));
const colorStore = createValueStore("color", v.string(), "blue");

const OLD_NOTE = { id: "old", createdAt: "2027-01-01T00:00:00.000Z" };
const NEW_NOTE = { id: "new", createdAt: "2027-02-01T00:00:00.000Z" };

function readHook(useValue) {
  return renderHook(useValue).result.current;
}

async function listStoredTexts() {
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  return entries.map(([, text]) => text);
}

// Hydration waits for pending writes and then reads storage again, as a restart does.
beforeEach(hydrateUserData);

test("restores records newest first", async () => {
  noteStore.saveRecord(OLD_NOTE);
  noteStore.saveRecord(NEW_NOTE);

  await hydrateUserData();

  expect(readHook(noteStore.useRecords)).toEqual([NEW_NOTE, OLD_NOTE]);
});

test("does not restore a removed record", async () => {
  noteStore.saveRecord(OLD_NOTE);
  await hydrateUserData();
  noteStore.removeRecord("old");

  await hydrateUserData();

  expect(readHook(noteStore.useRecords)).toEqual([]);
});

test("has the default value until one is set", () => {
  expect(colorStore.getValue()).toBe("blue");
});

test("restores the last value that was set", async () => {
  colorStore.setValue("red");
  colorStore.setValue("green");

  await hydrateUserData();

  expect(colorStore.getValue()).toBe("green");
});

test("reports no unreadable data when every value is valid", async () => {
  noteStore.saveRecord(OLD_NOTE);

  await hydrateUserData();

  expect(readHook(useHasUnreadableData)).toBe(false);
});

describe.each([
  ["truncated JSON", (data) => JSON.stringify({ schemaVersion: 1, data }).slice(0, -3)],
  ["data that fails the schema", () => JSON.stringify({ schemaVersion: 1, data: 7 })],
  ["a newer schema version", (data) => JSON.stringify({ schemaVersion: 2, data })],
])("%s", (_title, encodeUnreadable) => {
  describe("in a record", () => {
    beforeEach(async () => {
      await AsyncStorage.setItem("siram:user:note:old", encodeUnreadable(OLD_NOTE));
      await hydrateUserData();
      noteStore.saveRecord(NEW_NOTE);
      await hydrateUserData();
    });

    test("leaves the other records readable", () => {
      expect(readHook(noteStore.useRecords)).toEqual([NEW_NOTE]);
    });

    test("stays in storage", async () => {
      expect(await listStoredTexts()).toContain(encodeUnreadable(OLD_NOTE));
    });

    test("is reported", () => {
      expect(readHook(useHasUnreadableData)).toBe(true);
    });
  });

  describe("in a value", () => {
    beforeEach(async () => {
      await AsyncStorage.setItem("siram:user:color", encodeUnreadable("red"));
      await hydrateUserData();
    });

    test("gives the default value", () => {
      expect(colorStore.getValue()).toBe("blue");
    });

    test("stays in storage after a new value is set", async () => {
      colorStore.setValue("green");
      await hydrateUserData();

      expect(await listStoredTexts()).toContain(encodeUnreadable("red"));
    });

    test("is reported", () => {
      expect(readHook(useHasUnreadableData)).toBe(true);
    });
  });
});
