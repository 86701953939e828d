import * as fc from "fast-check";

import {
  addEntries,
  getAdditionError,
  moveEntry,
  removeEntry,
  replaceEntry,
  setListRanks,
  toggleEntryCheck,
} from "./list-edits";
import { buildProgramme } from "../../../dev/fixtures";
import { buildList } from "../../../tests/support/user-data";

// Each letter is a programme code.
const FULL_LIST_CODES = "abcdefghijklmnopqrstuvwx";

function buildReference(programmeCode) {
  return { programmeCode, programmeName: "Matematik", universityName: "Ankara Üniversitesi" };
}

function buildReferences(codes) {
  return [...codes].map(buildReference);
}

function buildCodeList(codes) {
  return buildList({ programmes: [...codes].map((code) => buildProgramme({ code })) });
}

function joinCodes(entries) {
  return entries.map(({ programmeCode }) => programmeCode).join("");
}

describe.each([
  ["appending e", (list) => addEntries(list, buildReferences("e")), "abcde", "abcd"],
  ["appending b, e, e", (list) => addEntries(list, buildReferences("bee")), "abcde", "abcd"],
  ["inserting e", (list) => addEntries(list, buildReferences("e"), 2), "abecd", "ab"],
  ["removing b", (list) => removeEntry(list, "b"), "acd", "a"],
  ["moving c up", (list) => moveEntry(list, 2, 0), "cabd", "d"],
  ["moving b down", (list) => moveEntry(list, 1, 2), "acbd", "ad"],
  ["moving b to its own index", (list) => moveEntry(list, 1, 1), "abcd", "abcd"],
  ["replacing b by e", (list) => replaceEntry(list, "b", buildReference("e")), "aecd", "acd"],
  ["replacing b by d", (list) => replaceEntry(list, "b", buildReference("d")), "adc", "ac"],
  ["unticking b", (list) => toggleEntryCheck(list, "b"), "abcd", "acd"],
])("%s in the list abcd", (_title, editList, expectedCodes, expectedCheckedCodes) => {
  test(`gives ${expectedCodes}`, () => {
    expect(joinCodes(editList(buildCodeList("abcd")).entries)).toBe(expectedCodes);
  });

  test(`keeps the AİS ticks of ${expectedCheckedCodes}`, () => {
    const checkedList = [..."abcd"].reduce(toggleEntryCheck, buildCodeList("abcd"));

    const { entries } = editList(checkedList);

    expect(joinCodes(entries.filter(({ isChecked }) => isChecked))).toBe(expectedCheckedCodes);
  });
});

test.each([
  ["z", 23, null],
  ["az", 23, null],
  ["yz", 23, "listFull"],
  ["z", 24, "listFull"],
  ["a", 24, "alreadyAdded"],
])("adding %p to the first %i letters has the error %p", (codes, entryCount, expected) => {
  const list = buildCodeList(FULL_LIST_CODES.slice(0, entryCount));

  expect(getAdditionError(list, buildReferences(codes))).toBe(expected);
});

test("adds none of the references when they do not all fit", () => {
  const list = buildCodeList(FULL_LIST_CODES.slice(0, 23));

  expect(addEntries(list, buildReferences("yz")).entries).toHaveLength(23);
});

test.each([
  ["SAY", 42_000],
  ["EA", null],
  [null, null],
])("a new SAY rank gives a list of sourceScoreType %p the sourceRank %p", (type, expected) => {
  const list = buildList({ sourceScoreType: type, sourceRank: 50_000 });

  const { sourceRank } = setListRanks(list, { SAY: { rank: 42_000, source: "official" } });

  expect(sourceRank).toBe(expected);
});

test("any sequence of edits leaves at most 24 unique entries in positions 1 to n", () => {
  const code = fc.nat(40).map(String);
  const reference = code.map(buildReference);
  const index = fc.integer({ min: -2, max: 30 });
  const edit = fc.oneof(
    fc.tuple(fc.constant(addEntries), fc.array(reference, { maxLength: 30, size: "max" }), index),
    fc.tuple(fc.constant(addEntries), fc.tuple(reference)),
    fc.tuple(fc.constant(removeEntry), code),
    fc.tuple(fc.constant(moveEntry), index, index),
    fc.tuple(fc.constant(replaceEntry), code, reference),
    fc.tuple(fc.constant(toggleEntryCheck), code),
  );

  const property = fc.property(fc.array(edit, { maxLength: 60, size: "max" }), (edits) => {
    const { entries } = edits.reduce(
      (list, [editList, ...parameters]) => editList(list, ...parameters),
      buildList(),
    );

    expect(entries.length).toBeLessThanOrEqual(24);
    expect(new Set(entries.map(({ programmeCode }) => programmeCode)).size).toBe(entries.length);
    expect(entries.filter(({ position }, index) => position !== index + 1)).toEqual([]);
  });

  fc.assert(property, { seed: 1, numRuns: 200 });
});
