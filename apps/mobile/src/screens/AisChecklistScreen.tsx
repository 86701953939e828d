import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { AisChecklist } from "@/features/lists/checklist/AisChecklist";
import { AisVerificationModal } from "@/features/lists/checklist/AisVerificationModal";
import { listStore } from "@/features/lists/list-store";
import type { StackScreenProps } from "@/navigation/routes";

export function AisChecklistScreen({ navigation, route }: StackScreenProps<"AisChecklist">) {
  const { t } = useTranslation();
  const list = listStore.useRecord(route.params.listId);
  const [isVerifying, setIsVerifying] = useState(false);
  if (!list) return null;
  return (
    <Screen
      header={<ScreenHeader title={t("lists.ais.title")} onBack={navigation.goBack} />}
      footer={
        <Button
          fill
          icon="checkmark-done"
          label={t("lists.ais.verify")}
          onPress={() => setIsVerifying(true)}
        />
      }
    >
      <AisChecklist list={list} />
      {isVerifying && <AisVerificationModal list={list} onClose={() => setIsVerifying(false)} />}
    </Screen>
  );
}
