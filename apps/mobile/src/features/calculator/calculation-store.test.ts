import AsyncStorage from "@react-native-async-storage/async-storage";
import { renderHook } from "@testing-library/react-native";

import { sumBy } from "@/lib/arrays";
import { useToast } from "@/lib/toast";
import { hydrateUserData } from "@/lib/user-data/user-storage";

import { calculationStore, deleteCalculation } from "./calculation-store";
import { SUBJECTS } from "../../../dev/scoring-fixtures";
import { buildCalculation } from "../../../tests/support/user-data";

beforeEach(hydrateUserData);

test("undoing a deletion stores the calculation again", async () => {
  const calculation = buildCalculation();
  calculationStore.saveRecord(calculation);
  deleteCalculation(calculation);

  useToast.getState().action.onPress();
  await hydrateUserData();

  expect(calculationStore.findRecord(calculation.id)).toEqual(calculation);
});

describe("a thousand calculations with every subject answered", () => {
  beforeEach(async () => {
    const answer = { correct: 5, incorrect: 1 };
    const answers = Object.fromEntries(SUBJECTS.map(({ code }) => [code, answer]));
    for (let index = 0; index < 1_000; index++) {
      calculationStore.saveRecord(buildCalculation({ answers }));
    }
    await hydrateUserData();
  });

  test("are all restored", () => {
    expect(renderHook(calculationStore.useRecords).result.current).toHaveLength(1_000);
  });

  test("together stay under Android's limit of 2 MB for one value", async () => {
    const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());

    expect(sumBy(entries, ([, text]) => Buffer.byteLength(text))).toBeLessThan(2_000_000);
  });
});
