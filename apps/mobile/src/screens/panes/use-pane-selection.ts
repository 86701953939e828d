import { useState } from "react";

import { useWindowClass } from "@/theme";

/** Opens a record in the second pane on a tablet, the first by default, and as a screen on a phone. */
export function usePaneSelection<Item extends { id: string }>(
  records: Item[],
  openScreen: (id: string) => void,
) {
  const { hasPanes } = useWindowClass();
  const [selectedId, setSelectedId] = useState<string>();
  if (!hasPanes) return { selectedRecord: undefined, openRecord: openScreen };
  return {
    selectedRecord: records.find(({ id }) => id === selectedId) ?? records[0],
    openRecord: setSelectedId,
  };
}
