import { FlashList, type FlashListProps } from "@shopify/flash-list";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/theme";

import { useBodyScrollProps } from "./Screen";

function Separator() {
  return <View style={styles.separator} />;
}

/** A virtualised list that is the body of a Screen. */
export function CardList<Item>(props: FlashListProps<Item>) {
  return (
    <FlashList
      {...useBodyScrollProps()}
      ItemSeparatorComponent={Separator}
      // Sorting or filtering must not scroll to wherever the first visible row went.
      maintainVisibleContentPosition={{ disabled: true }}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  separator: { height: spacing.sm },
});
