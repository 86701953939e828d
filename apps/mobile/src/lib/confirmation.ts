import { create } from "zustand";

import { i18n } from "@/i18n";

interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
}

export const useConfirmation = create<Confirmation | null>(() => null);

/** Asks before a destructive action; `onConfirm` runs only if the user agrees. */
export function requestConfirmation(confirmation: Confirmation): void {
  useConfirmation.setState(confirmation, true);
}

export function dismissConfirmation(): void {
  useConfirmation.setState(null, true);
}

/** Asks before leaving a form whose input is not saved. */
export function confirmDiscard(onConfirm: () => void): void {
  requestConfirmation({
    title: i18n.t("common.discard.title"),
    message: i18n.t("common.discard.message"),
    confirmLabel: i18n.t("common.discard.confirm"),
    onConfirm,
  });
}
