import { useTranslation } from "react-i18next";

import { Notice } from "@/components/Notice";

import { checkForUpdate, useReferenceData, useSyncStatus } from "./catalogue-store";

export function CatalogueNotices() {
  return (
    <>
      <OfflineNotice />
      <OutdatedNotice />
      <SampleNotice />
    </>
  );
}

export function OfflineNotice() {
  const { t } = useTranslation();
  const { isOffline } = useSyncStatus();
  const hasData = useReferenceData() !== null;
  if (!isOffline) return null;
  return (
    <Notice
      icon="cloud-offline"
      message={t(hasData ? "catalogue.notice.offline" : "catalogue.notice.offlineWithoutData")}
    />
  );
}

function OutdatedNotice() {
  const { t } = useTranslation();
  const { isOutdated, isSyncing } = useSyncStatus();
  if (!isOutdated) return null;
  if (isSyncing)
    return <Notice accent="blue" icon="cloud-download" message={t("catalogue.notice.updating")} />;
  return (
    <Notice
      message={t("catalogue.notice.outdated")}
      action={{ label: t("common.retry"), icon: "refresh", onPress: checkForUpdate }}
    />
  );
}

export function SampleNotice() {
  const { t } = useTranslation();
  const isSample = useReferenceData()?.examConfig.isSample;
  if (!isSample) return null;
  return <Notice accent="purple" icon="flask" message={t("catalogue.notice.sample")} />;
}
