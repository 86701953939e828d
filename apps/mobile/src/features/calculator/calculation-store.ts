import { i18n } from "@/i18n";
import { showUndoToast } from "@/lib/toast";
import { createRecordStore } from "@/lib/user-data/persisted-stores";

import { type Calculation, calculationSchema } from "./calculation";

export const calculationStore = createRecordStore("calculation", calculationSchema);

export function deleteCalculation(calculation: Calculation): void {
  calculationStore.removeRecord(calculation.id);
  showUndoToast(i18n.t("calculator.deleted"), () => calculationStore.saveRecord(calculation));
}
