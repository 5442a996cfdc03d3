import { FlashList } from "@shopify/flash-list";
import { createContext, use, useRef } from "react";
import { View } from "react-native";

// FlashList's default would hide items that arrive above the first visible row.
const POSITION_OPTIONS = { disabled: true };

const ListRefContext = createContext(null);

// FlashList throws on a layout event from a row that a shorter `data` has just removed.
function Cell({ index, onLayout, ...viewProps }) {
  const listRef = use(ListRefContext);
  function handleLayout(event) {
    if (listRef.current?.getLayout(index)) onLayout(event);
  }
  return <View {...viewProps} onLayout={handleLayout} />;
}

export function List(listProps) {
  const listRef = useRef(null);
  return (
    <ListRefContext value={listRef}>
      <FlashList
        {...listProps}
        ref={listRef}
        CellRendererComponent={Cell}
        maintainVisibleContentPosition={POSITION_OPTIONS}
      />
    </ListRefContext>
  );
}
