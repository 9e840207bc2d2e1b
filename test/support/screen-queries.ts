import { screen, within } from "@testing-library/react-native";
import { Image } from "expo-image";
import { AccessibilityInfo } from "react-native";

beforeEach(() => AccessibilityInfo.announceForAccessibility.mockClear());

/** Returns the messages sent to the screen reader during the current test. */
export function getAnnouncements() {
  return AccessibilityInfo.announceForAccessibility.mock.calls.map(([message]) => message);
}

/** Returns each text that matches `pattern`, in tree order. */
export function getTexts(pattern) {
  return screen.queryAllByText(pattern).map((element) => element.props.children);
}

export function getImageUrls(element) {
  return within(element)
    .UNSAFE_queryAllByType(Image)
    .map((image) => image.props.source);
}
