import AsyncStorage from "@react-native-async-storage/async-storage";

import {
  deleteUserData,
  hydrateUserData,
  removeUserKey,
  useStorageSnapshot,
  writeUserKey,
} from "./user-storage";
import { useToast } from "../toast";

const KEY = "siram:user:first";
const OTHER_KEY = "siram:user:second";

/** The storage mock needs only microtasks, so they have all run by the next task. */
function flushPromises() {
  return new Promise(setImmediate);
}

/** Starts a write that storage completes only when the returned function is called. */
async function startSlowWrite(key, text) {
  let completeWrite;
  const completion = new Promise((resolve) => (completeWrite = resolve));
  AsyncStorage.setItem.mockImplementationOnce(async () => {
    await completion;
    await AsyncStorage.multiSet([[key, text]]);
  });
  writeUserKey(key, text);
  await flushPromises();
  return completeWrite;
}

async function failWrite(key, text) {
  AsyncStorage.setItem.mockRejectedValueOnce(new Error("database or disk is full"));
  writeUserKey(key, text);
  await flushPromises();
}

describe("before hydration", () => {
  beforeEach(() => useStorageSnapshot.setState(null, true));

  test.each([
    ["a write", () => writeUserKey(KEY, "new")],
    ["a removal", () => removeUserKey(KEY)],
  ])("%s is refused", async (_title, changeKey) => {
    await AsyncStorage.setItem(KEY, "saved");

    expect(changeKey).toThrow("before hydrateUserData finished");

    await flushPromises();
    expect(await AsyncStorage.getItem(KEY)).toBe("saved");
  });

  test("a failed read does not count as empty storage", async () => {
    AsyncStorage.multiGet.mockRejectedValueOnce(new Error("disk I/O error"));

    await expect(hydrateUserData()).rejects.toThrow("disk I/O error");

    expect(() => writeUserKey(KEY, "new")).toThrow("before hydrateUserData finished");
  });
});

describe("a failed write", () => {
  beforeEach(async () => {
    await hydrateUserData();
    await failWrite(KEY, "unsaved");
  });

  test("is reported to the user", () => {
    expect(useToast.getState().message).toContain("could not be saved");
  });

  test.each([
    ["the toast's action", () => useToast.getState().action.onPress()],
    ["the next write", () => writeUserKey(OTHER_KEY, "other")],
  ])("is retried by %s", async (_title, triggerRetry) => {
    triggerRetry();
    await flushPromises();

    expect(await AsyncStorage.getItem(KEY)).toBe("unsaved");
  });

  test.each([
    ["its key is removed", () => removeUserKey(KEY)],
    ["all user data is deleted", deleteUserData],
  ])("is not retried after %s", async (_title, deleteKey) => {
    await deleteKey();

    writeUserKey(OTHER_KEY, "other");
    await flushPromises();

    expect(await AsyncStorage.getAllKeys()).toEqual([OTHER_KEY]);
  });
});

describe("during a slow write", () => {
  beforeEach(hydrateUserData);

  test.each([
    ["a newer write", () => writeUserKey(KEY, "newer"), "newer"],
    ["a removal", () => removeUserKey(KEY), null],
    ["the deletion of all user data", deleteUserData, null],
  ])("%s takes effect last", async (_title, changeKey, expected) => {
    const completeWrite = await startSlowWrite(KEY, "older");

    changeKey();
    completeWrite();
    await flushPromises();

    expect(await AsyncStorage.getItem(KEY)).toBe(expected);
  });
});

describe("deleteUserData", () => {
  beforeEach(hydrateUserData);

  test("removes every user key and keeps the other keys", async () => {
    await AsyncStorage.setItem("siram:user:unknown", "saved");
    await AsyncStorage.setItem("siram:catalogue:pointer", "cached");
    writeUserKey(KEY, "saved");

    await deleteUserData();

    expect(await AsyncStorage.getAllKeys()).toEqual(["siram:catalogue:pointer"]);
  });

  test("drops a write that arrives during the deletion", async () => {
    const deletion = deleteUserData();

    writeUserKey(KEY, "late");
    await deletion;
    await flushPromises();

    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });

  test("rejects when storage fails", async () => {
    writeUserKey(KEY, "saved");
    AsyncStorage.multiRemove.mockRejectedValueOnce(new Error("disk I/O error"));

    await expect(deleteUserData()).rejects.toThrow("disk I/O error");
  });
});
