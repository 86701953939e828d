import { useTranslation } from "react-i18next";

import { FailureScreen } from "@/components/FailureScreen";

/** For a page whose programme or university left the catalogue in an update. */
export function DiscontinuedPane({ onBack }: { onBack?: () => void }) {
  const { t } = useTranslation();
  return (
    <FailureScreen
      title={t("admission.status.discontinued")}
      message={t("explore.detail.missingMessage")}
      action={onBack && { label: t("common.back"), onPress: onBack }}
    />
  );
}
