import { SegmentedControl } from "@expo/ui/community/segmented-control";
import { useEffect, useState, type ReactNode } from "react";

import type { SegmentsProps } from "@/hooks/use-services";
import { useTheme } from "@/hooks/use-theme";

const CONFIRMATION_TIMEOUT_MS = 1000;

/**
 * SwiftUI's picker moves on a tap by itself, and reads its prop only when the prop changes. So the
 * prop follows the tap, and changes back unless `selectedIndex` follows too, as after a failed write.
 */
export function NativeSegments({ labels, selectedIndex, onSelect }: SegmentsProps): ReactNode {
  const { scheme } = useTheme();
  const [pendingIndex, setPendingIndex] = useState<number | null>(null);
  if (pendingIndex === selectedIndex) setPendingIndex(null);

  useEffect(() => {
    if (pendingIndex === null) return;
    const timer = setTimeout(() => setPendingIndex(null), CONFIRMATION_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [pendingIndex]);

  function selectIndex(index: number): void {
    setPendingIndex(index);
    onSelect(index);
  }

  return (
    <SegmentedControl
      values={labels}
      selectedIndex={pendingIndex ?? selectedIndex}
      appearance={scheme}
      onChange={({ nativeEvent }) => selectIndex(nativeEvent.selectedSegmentIndex)}
    />
  );
}
