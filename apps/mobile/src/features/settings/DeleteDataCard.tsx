import { useTranslation } from "react-i18next";

import { LinkCard } from "@/components/LinkCard";
import { i18n } from "@/i18n";
import { requestConfirmation } from "@/lib/confirmation";
import { showToast } from "@/lib/toast";
import { deleteUserData } from "@/lib/user-data/user-storage";

async function deleteAndReport(): Promise<void> {
  try {
    await deleteUserData();
    showToast({ tone: "success", message: i18n.t("settings.deleteData.done") });
  } catch {
    showToast({ tone: "error", message: i18n.t("settings.deleteData.failed") });
  }
}

export function DeleteDataCard() {
  const { t } = useTranslation();
  return (
    <LinkCard
      icon="trash"
      accent="red"
      title={t("settings.deleteData.title")}
      description={t("settings.deleteData.summary")}
      onPress={() =>
        requestConfirmation({
          title: t("settings.deleteData.confirmTitle"),
          message: t("settings.deleteData.confirmMessage"),
          confirmLabel: t("settings.deleteData.confirm"),
          onConfirm: deleteAndReport,
        })
      }
    />
  );
}
