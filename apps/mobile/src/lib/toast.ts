import { create } from "zustand";

import { i18n } from "@/i18n";

export interface Toast {
  message: string;
  tone: "success" | "info" | "error";
  action?: { label: string; onPress: () => void };
}

export const useToast = create<Toast | null>(() => null);

export function showToast(toast: Toast): void {
  useToast.setState(toast, true);
}

export function hideToast(): void {
  useToast.setState(null, true);
}

export function showUndoToast(message: string, onUndo: () => void): void {
  showToast({ tone: "info", message, action: { label: i18n.t("common.undo"), onPress: onUndo } });
}
