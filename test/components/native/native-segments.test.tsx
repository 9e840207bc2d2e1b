import { SegmentedControl } from "@expo/ui/community/segmented-control";
import { FilterChip } from "@expo/ui/jetpack-compose";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { NativeSegments } from "@/components/native/native-segments";

const REPLY_LABELS = ["Going", "Maybe", "Not going"];
const FILTER_LABELS = ["All", "Plan to watch", "Watching", "Watched"];

function buildSegments(props = {}) {
  return <NativeSegments labels={REPLY_LABELS} selectedIndex={0} onSelect={jest.fn()} {...props} />;
}

function getControl() {
  return screen.UNSAFE_getByType(SegmentedControl);
}

function tapSegment(selectedSegmentIndex) {
  fireEvent(getControl(), "change", { nativeEvent: { selectedSegmentIndex } });
}

beforeEach(() => jest.useFakeTimers());

test("reports the index of the tapped segment", () => {
  const onSelect = jest.fn();
  render(buildSegments({ onSelect }));

  tapSegment(2);

  expect(onSelect).toHaveBeenCalledWith(2);
});

if (Platform.OS === "ios") {
  test("passes the tapped index to the picker before it is confirmed", () => {
    render(buildSegments());

    tapSegment(2);

    expect(getControl().props.selectedIndex).toBe(2);
  });

  test("returns to selectedIndex when a tap is not confirmed", () => {
    render(buildSegments());
    tapSegment(2);

    act(() => jest.runOnlyPendingTimers());

    expect(getControl().props.selectedIndex).toBe(0);
  });

  test("follows selectedIndex again once a tap is confirmed", () => {
    render(buildSegments());
    tapSegment(2);
    screen.rerender(buildSegments({ selectedIndex: 2 }));

    screen.rerender(buildSegments({ selectedIndex: 1 }));

    expect(getControl().props.selectedIndex).toBe(1);
  });
}

if (Platform.OS === "android") {
  test("shows four options as chips, with one selected", () => {
    render(buildSegments({ labels: FILTER_LABELS, selectedIndex: 1 }));

    const chips = screen.UNSAFE_getAllByType(FilterChip);

    expect(chips.map((chip) => chip.props.selected)).toEqual([false, true, false, false]);
  });

  test("reports the index of the tapped chip", () => {
    const onSelect = jest.fn();
    render(buildSegments({ labels: FILTER_LABELS, onSelect }));

    fireEvent(screen.UNSAFE_getByProps({ text: "Watched" }), "nativeClick");

    expect(onSelect).toHaveBeenCalledWith(3);
  });
}
