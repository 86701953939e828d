import { useTranslation } from "react-i18next";

import { calculationStore } from "@/features/calculator/calculation-store";
import { CalculatorWizard } from "@/features/calculator/wizard/CalculatorWizard";
import { useReferenceData } from "@/features/catalogue/catalogue-store";
import type { StackScreenProps } from "@/navigation/routes";

import { MissingCatalogueScreen } from "./MissingCatalogueScreen";

export function CalculatorScreen({ navigation, route }: StackScreenProps<"Calculator">) {
  const { t } = useTranslation();
  const referenceData = useReferenceData();
  const sourceCalculation = calculationStore.useRecord(route.params?.calculationId);
  if (!referenceData)
    return <MissingCatalogueScreen title={t("calculator.title")} onBack={navigation.goBack} />;
  return (
    <CalculatorWizard
      referenceData={referenceData}
      sourceCalculation={sourceCalculation}
      onCalculated={(calculationId) => navigation.replace("Results", { calculationId })}
      onClose={navigation.goBack}
    />
  );
}
