import { FlashList } from "@shopify/flash-list";
import { fireEventAsync, screen, within } from "@testing-library/react-native";
import { ScrollView } from "react-native";

/** Scrolls the last mounted `FlashList` so that the item at `index` is at its top. */
export async function scrollListToIndex(index) {
  const list = screen.UNSAFE_getAllByType(FlashList.type).at(-1);
  const rowIndex = Math.floor(index / (list.props.numColumns ?? 1));
  const [scrollView] = within(list).UNSAFE_getAllByType(ScrollView);
  // The mock of `measureItemLayout` gives every row a height of 100.
  await fireEventAsync.scroll(scrollView, {
    nativeEvent: { contentOffset: { x: 0, y: rowIndex * 100 } },
  });
}
