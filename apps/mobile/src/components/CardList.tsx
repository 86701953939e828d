import type { FlashListProps } from "@shopify/flash-list";
import { StyleSheet, View } from "react-native";

import { spacing, useWindowClass } from "@/theme";

import { useBodyScrollProps } from "./Screen";
import { VirtualList } from "./VirtualList";

const CELL_PADDING = spacing.xs;

interface CardListProps<Item> extends FlashListProps<Item> {
  /** For headings between the cards. */
  isFullWidth?: (item: Item) => boolean;
}

/** A virtualised list of cards, in two columns on a tablet. */
export function CardList<Item>({ renderItem, isFullWidth, ...props }: CardListProps<Item>) {
  const { isTablet, screenPadding } = useWindowClass();
  const { contentContainerStyle } = useBodyScrollProps();
  const columnCount = isTablet ? 2 : 1;
  return (
    <VirtualList
      numColumns={columnCount}
      overrideItemLayout={(layout, item) => {
        layout.span = isFullWidth?.(item) ? columnCount : 1;
      }}
      contentContainerStyle={{
        ...contentContainerStyle,
        paddingTop: 0,
        paddingHorizontal: screenPadding - CELL_PADDING,
      }}
      ListHeaderComponentStyle={styles.header}
      renderItem={(info) => <View style={styles.cell}>{renderItem?.(info)}</View>}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  header: { padding: CELL_PADDING },
  cell: { flexGrow: 1, padding: CELL_PADDING },
});
