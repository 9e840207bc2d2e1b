import { SegmentedControl } from "@expo/ui/community/segmented-control";
import type { ReactNode } from "react";

import type { SegmentsProps } from "@/hooks/use-services";
import { useTheme } from "@/hooks/use-theme";

export function NativeSegments({ labels, selectedIndex, onSelect }: SegmentsProps): ReactNode {
  const { scheme, colors } = useTheme();
  return (
    <SegmentedControl
      values={labels}
      selectedIndex={selectedIndex}
      appearance={scheme}
      tintColor={colors.accentFill}
      onChange={({ nativeEvent }) => onSelect(nativeEvent.selectedSegmentIndex)}
    />
  );
}
