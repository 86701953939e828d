import { calculationStore } from "@/features/calculator/calculation-store";
import type { StackScreenProps } from "@/navigation/routes";

import { ResultsPane } from "./panes/ResultsPane";

export function ResultsScreen({ navigation, route }: StackScreenProps<"Results">) {
  const calculation = calculationStore.useRecord(route.params.calculationId);
  return calculation && <ResultsPane calculation={calculation} onBack={navigation.goBack} />;
}
