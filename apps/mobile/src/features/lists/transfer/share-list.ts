import { Share } from "react-native";

import { formatFullName } from "@/features/candidate/programme-reference";
import type { ExamConfig } from "@/features/catalogue/types";
import { i18n } from "@/i18n";
import { showToast } from "@/lib/toast";

import type { PreferenceList } from "../preference-list";
import { escapeProgrammeCodes } from "./programme-codes";

export function formatSharedText(list: PreferenceList, examConfig: ExamConfig | undefined): string {
  const entryLines = list.entries.map(
    (entry) => `${entry.position}. ${entry.programmeCode} ${formatFullName(entry)}`,
  );
  const footerLines = [
    examConfig?.isSample && i18n.t("catalogue.notice.sample"),
    examConfig && i18n.t("lists.share.dataYear", { year: examConfig.dataYear }),
    i18n.t("lists.share.disclaimer"),
  ].filter(Boolean);
  return [escapeProgrammeCodes(list.name), "", ...entryLines, "", ...footerLines].join("\n");
}

export function shareList(list: PreferenceList, examConfig: ExamConfig | undefined): void {
  Share.share({ message: formatSharedText(list, examConfig) }).catch(() =>
    showToast({ tone: "error", message: i18n.t("lists.share.failed") }),
  );
}
