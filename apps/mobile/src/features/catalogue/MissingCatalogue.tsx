import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/EmptyState";
import { ScrollBody } from "@/components/Screen";
import { Skeleton } from "@/components/Skeleton";

import { checkForUpdate, useSyncStatus } from "./catalogue-store";
import { OfflineNotice } from "./CatalogueNotices";

/** The body of a screen that needs the catalogue, while it loads or cannot be downloaded. */
export function MissingCatalogue() {
  const { t } = useTranslation();
  const { isSyncing } = useSyncStatus();
  return (
    <ScrollBody>
      {isSyncing ? (
        <Skeleton />
      ) : (
        <>
          <OfflineNotice />
          <EmptyState
            title={t("catalogue.gate.title")}
            message={t("catalogue.gate.message")}
            action={{ label: t("common.retry"), icon: "refresh", onPress: checkForUpdate }}
          />
        </>
      )}
    </ScrollBody>
  );
}
