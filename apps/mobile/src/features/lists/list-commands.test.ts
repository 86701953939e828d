import { useToast } from "@/lib/toast";
import { hydrateUserData } from "@/lib/user-data/user-storage";

import { addToList, removeFromList } from "./list-commands";
import { toggleEntryCheck } from "./list-edits";
import { createList, listStore, updateList } from "./list-store";

const LIST_ID = "list-1";

function buildReferences(codes) {
  return [...codes].map((programmeCode) => ({
    programmeCode,
    programmeName: "",
    universityName: "",
  }));
}

/** Each letter of `codes` is a programme code. */
async function createStoredList(codes) {
  await hydrateUserData();
  createList(LIST_ID, "Test list", { entries: buildReferences(codes) });
}

function getEntries() {
  return listStore.findRecord(LIST_ID).entries;
}

function joinCodes() {
  return getEntries()
    .map(({ programmeCode }) => programmeCode)
    .join("");
}

test("reports an error instead of adding a 25th entry", async () => {
  await createStoredList("abcdefghijklmnopqrstuvwx");

  addToList(LIST_ID, buildReferences("z"));

  expect(getEntries()).toHaveLength(24);
  expect(useToast.getState()).toEqual({ tone: "error", message: expect.stringContaining("24") });
});

test("undoing a removal restores the order and the AİS ticks", async () => {
  await createStoredList("ab");
  updateList(LIST_ID, (list) => toggleEntryCheck(list, "b"));
  removeFromList(LIST_ID, "a");

  useToast.getState().action.onPress();

  expect(getEntries()).toMatchObject([
    { programmeCode: "a", isChecked: false },
    { programmeCode: "b", isChecked: true },
  ]);
});

test("undoing a removal keeps an entry that was added since", async () => {
  await createStoredList("abc");
  removeFromList(LIST_ID, "b");
  addToList(LIST_ID, buildReferences("d"));

  useToast.getState().action.onPress();

  expect(joinCodes()).toBe("abcd");
});

test("undoing a removal does not restore a list that was deleted since", async () => {
  await createStoredList("ab");
  removeFromList(LIST_ID, "a");
  listStore.removeRecord(LIST_ID);

  useToast.getState().action.onPress();

  expect(listStore.findRecord(LIST_ID)).toBeUndefined();
});
