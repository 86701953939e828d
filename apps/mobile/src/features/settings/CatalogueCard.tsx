import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { ValueRow } from "@/components/ValueRow";
import {
  checkForUpdate,
  useReferenceData,
  useSyncStatus,
} from "@/features/catalogue/catalogue-store";
import { SampleNotice } from "@/features/catalogue/CatalogueNotices";
import { MISSING_VALUE, useFormatters } from "@/i18n/formatters";

export function CatalogueCard() {
  const { t } = useTranslation();
  const { formatDateTime, formatInteger } = useFormatters();
  const { examConfig, programmeCount } = useReferenceData() ?? {};
  const { isSyncing, lastSyncAt } = useSyncStatus();
  return (
    <Card title={t("settings.catalogue.title")}>
      <SampleNotice />
      <ValueRow
        label={t("settings.catalogue.year")}
        value={
          examConfig
            ? t("settings.catalogue.yearAndVersion", examConfig)
            : t("settings.catalogue.notDownloaded")
        }
      />
      <ValueRow label={t("settings.catalogue.programmes")} value={formatInteger(programmeCount)} />
      <ValueRow
        label={t("settings.catalogue.lastUpdate")}
        value={lastSyncAt ? formatDateTime(lastSyncAt) : MISSING_VALUE}
      />
      <Button
        variant="secondary"
        size="small"
        icon="refresh"
        label={t("settings.catalogue.check")}
        isBusy={isSyncing}
        onPress={checkForUpdate}
      />
    </Card>
  );
}
