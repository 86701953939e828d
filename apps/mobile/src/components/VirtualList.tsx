import { FlashList, type FlashListProps } from "@shopify/flash-list";

import { useBodyScrollProps } from "./Screen";

/** A virtualised list that is the body of a Screen. */
export function VirtualList<Item>(props: FlashListProps<Item>) {
  return (
    <FlashList
      {...useBodyScrollProps()}
      keyboardDismissMode="on-drag"
      // Sorting or filtering must not scroll to wherever the first visible row went.
      maintainVisibleContentPosition={{ disabled: true }}
      {...props}
    />
  );
}
