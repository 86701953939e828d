import { create } from "zustand";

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
