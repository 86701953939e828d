import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import DraggableFlatList from "react-native-draggable-flatlist";

import { playHaptic } from "@/lib/haptics";
import { spacing } from "@/theme";

import { useBodyScrollProps } from "./Screen";

/** Leaves shorter moves to scrolling, and sideways ones to the back gesture. */
const ACTIVATION_DISTANCE = 12;

export interface DragHandle {
  isDragging: boolean;
  startDrag: () => void;
}

interface ReorderableListProps<Item> {
  items: Item[];
  header: ReactElement;
  getKey: (item: Item) => string;
  renderItem: (item: Item, dragHandle: DragHandle) => ReactElement;
  onMove: (fromIndex: number, toIndex: number) => void;
}

/** The only user of draggable-flatlist, which calls an API that Expo SDK 58 removes. */
export function ReorderableList<Item>({
  items,
  header,
  getKey,
  renderItem,
  onMove,
}: ReorderableListProps<Item>) {
  // The library resets its drag state only when keys change, so a drop in place must change them.
  const [keyRevision, setKeyRevision] = useState(0);
  return (
    <DraggableFlatList
      {...useBodyScrollProps()}
      data={items}
      keyExtractor={(item) => `${getKey(item)}:${keyRevision}`}
      activationDistance={ACTIVATION_DISTANCE}
      initialNumToRender={items.length}
      containerStyle={styles.list}
      ListHeaderComponent={header}
      onDragBegin={playHaptic}
      onDragEnd={({ from, to }) =>
        from === to ? setKeyRevision(keyRevision + 1) : onMove(from, to)
      }
      renderItem={({ item, isActive, drag }) => (
        <View style={styles.cell}>
          {renderItem(item, { isDragging: isActive, startDrag: drag })}
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  cell: { paddingTop: spacing.sm },
});
