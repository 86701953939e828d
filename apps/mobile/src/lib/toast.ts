import { create } from "zustand";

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
