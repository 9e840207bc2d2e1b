import { useState } from "react";
import type { NativeScrollEvent, NativeSyntheticEvent } from "react-native";

const SCROLL_THRESHOLD = 48;

export function useIsScrolled(): {
  isScrolled: boolean;
  handleScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
} {
  const [isScrolled, setIsScrolled] = useState(false);
  return {
    isScrolled,
    handleScroll: (event) => setIsScrolled(event.nativeEvent.contentOffset.y > SCROLL_THRESHOLD),
  };
}
