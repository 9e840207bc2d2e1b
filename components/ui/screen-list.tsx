import { FlashList, type FlashListProps } from "@shopify/flash-list";
import type { ReactNode } from "react";

import { useContentPadding } from "@/hooks/use-content-padding";

// Without this, a row inserted at the top, as by Undo, would stay scrolled out of view.
const FIXED_SCROLL_OFFSET = { disabled: true };

/** A screen's virtualized list, padded clear of the home indicator and the tab bar. */
export function ScreenList<Item>(listProps: FlashListProps<Item>): ReactNode {
  const contentPadding = useContentPadding();
  return (
    <FlashList
      contentContainerStyle={contentPadding}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={FIXED_SCROLL_OFFSET}
      {...listProps}
    />
  );
}
