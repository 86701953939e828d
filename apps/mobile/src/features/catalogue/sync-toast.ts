import { i18n } from "@/i18n";
import type { Toast } from "@/lib/toast";

import type { SyncResult } from "./sync-catalogue";

interface SyncContext {
  isManual: boolean;
  /** A readable cache existed before the sync. */
  hadCache: boolean;
}

/** Returns undefined for a routine automatic sync, which needs no attention. */
export function getSyncToast(
  { outcome }: SyncResult,
  { isManual, hadCache }: SyncContext,
): Toast | undefined {
  switch (outcome) {
    case "checkFailed":
    case "downloadFailed":
      return {
        tone: "error",
        message: i18n.t(hadCache ? "catalogue.sync.updateFailed" : "catalogue.sync.downloadFailed"),
      };
    case "storageFailed":
      return { tone: "error", message: i18n.t("catalogue.sync.storageFailed") };
    case "upToDate":
      return isManual ? { tone: "success", message: i18n.t("catalogue.sync.upToDate") } : undefined;
    case "updated":
      if (hadCache) return { tone: "success", message: i18n.t("catalogue.sync.updated") };
      return isManual
        ? { tone: "success", message: i18n.t("catalogue.sync.downloaded") }
        : undefined;
  }
}
