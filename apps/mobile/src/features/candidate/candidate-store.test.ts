import { renderHook } from "@testing-library/react-native";

import { calculationStore } from "@/features/calculator/calculation-store";
import { hydrateUserData } from "@/lib/user-data/user-storage";

import { officialRanksStore, useCandidateRanks } from "./candidate-store";
import { buildCalculation } from "../../../tests/support/user-data";

test("an official rank replaces the estimate of its own score type only", async () => {
  await hydrateUserData();
  officialRanksStore.setValue({ SAY: { rank: 23_007, source: "official" } });
  calculationStore.saveRecord(buildCalculation());

  const { result } = renderHook(useCandidateRanks);

  expect(result.current).toMatchObject({
    SAY: { rank: 23_007, source: "official" },
    TYT: { source: "estimate" },
  });
});
