import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { HeroBanner } from "@/components/HeroBanner";
import { Column } from "@/components/Stack";
import { checkForUpdate, useSyncStatus } from "@/features/catalogue/catalogue-store";

/** Stands where the countdown will be, until the catalogue has given the exam date. */
export function DownloadBanner() {
  const { t } = useTranslation();
  const { isSyncing } = useSyncStatus();
  return (
    <Column gap="md">
      <HeroBanner
        variant="message"
        caption={t("home.welcome")}
        footnote={t("catalogue.gate.message")}
      >
        {isSyncing ? t("home.preparingData") : t("catalogue.gate.title")}
      </HeroBanner>
      {!isSyncing && <Button icon="refresh" label={t("common.retry")} onPress={checkForUpdate} />}
    </Column>
  );
}
