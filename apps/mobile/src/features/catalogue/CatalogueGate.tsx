import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/EmptyState";
import { ScrollBody } from "@/components/Screen";
import { Skeleton } from "@/components/Skeleton";

import type { Catalogue, ReferenceData } from "./catalogue";
import { checkForUpdate, useCatalogue, useReferenceData, useSyncStatus } from "./catalogue-store";
import { OfflineNotice } from "./CatalogueNotices";

interface GateProps<Data> {
  children: (data: Data) => ReactNode;
}

/** A screen body that needs the programmes. */
export function CatalogueGate({ children }: GateProps<Catalogue>) {
  const catalogue = useCatalogue();
  return catalogue ? children(catalogue) : <MissingDataBody />;
}

/** A screen body that needs no programmes, and so shows sooner. */
export function ReferenceDataGate({ children }: GateProps<ReferenceData>) {
  const referenceData = useReferenceData();
  return referenceData ? children(referenceData) : <MissingDataBody />;
}

function MissingDataBody() {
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
