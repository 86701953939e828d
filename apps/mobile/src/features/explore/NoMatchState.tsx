import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/EmptyState";

export function NoMatchState() {
  const { t } = useTranslation();
  return (
    <EmptyState
      title={t("explore.search.noMatchTitle")}
      message={t("explore.search.noMatchMessage")}
    />
  );
}
