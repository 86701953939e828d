import { setStringAsync } from "expo-clipboard";

import { i18n } from "@/i18n";

import { showToast } from "./toast";

export async function copyText(text: string): Promise<void> {
  const isCopied = await setStringAsync(text).catch(() => false);
  showToast(
    isCopied
      ? { tone: "success", message: i18n.t("common.copied", { text }) }
      : { tone: "error", message: i18n.t("common.copyFailed") },
  );
}
