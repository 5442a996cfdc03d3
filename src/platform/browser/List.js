import { FlatList } from "react-native";

// FlashList recycles rows out of document order, which is the order of the Tab key and of screen readers.
export function List(listProps) {
  return <FlatList {...listProps} windowSize={3} />;
}
