import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import { type ReactNode, useEffect } from "react";
import { create } from "zustand";

import { Column } from "./Stack";

const useOpenSheetCount = create(() => 0);

/** Hides the screens from screen readers for as long as the calling sheet is mounted. */
export function useSheetModality(): void {
  useEffect(() => {
    useOpenSheetCount.setState((count) => count + 1);
    return () => useOpenSheetCount.setState((count) => count - 1);
  }, []);
}

/** Shows sheets above `children`. */
export function SheetHost({ children }: { children: ReactNode }) {
  const hasOpenSheet = useOpenSheetCount() > 0;
  return (
    <BottomSheetModalProvider>
      <Column fill collapsable={false} aria-hidden={hasOpenSheet}>
        {children}
      </Column>
    </BottomSheetModalProvider>
  );
}
