import { FlashList } from "@shopify/flash-list";

// FlashList's default would hide items that arrive above the first visible row.
const POSITION_OPTIONS = { disabled: true };

export function List(listProps) {
  return (
    <FlashList
      {...listProps}
      maintainVisibleContentPosition={POSITION_OPTIONS}
    />
  );
}
