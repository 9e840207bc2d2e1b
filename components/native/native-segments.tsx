import { SegmentedControl } from "@expo/ui/community/segmented-control";
import { FilterChip, Host, Row, Text } from "@expo/ui/jetpack-compose";
import { horizontalScroll, selectableGroup } from "@expo/ui/jetpack-compose/modifiers";
import type { ReactNode } from "react";

import { SPACING } from "@/constants/theme";
import type { SegmentsProps } from "@/hooks/use-services";
import { useTheme } from "@/hooks/use-theme";

/** Material's segments have equal widths. With more of them, a phone breaks labels mid-word. */
const MAX_SEGMENT_COUNT = 3;

export function NativeSegments(props: SegmentsProps): ReactNode {
  return props.labels.length > MAX_SEGMENT_COUNT ? (
    <ChipRow {...props} />
  ) : (
    <SegmentRow {...props} />
  );
}

function SegmentRow({ labels, selectedIndex, onSelect }: SegmentsProps): ReactNode {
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

function ChipRow({ labels, selectedIndex, onSelect }: SegmentsProps): ReactNode {
  const { scheme, colors } = useTheme();
  const chipColors = {
    labelColor: colors.textPrimary,
    selectedContainerColor: colors.accent,
    selectedLabelColor: colors.onAccent,
  };
  return (
    <Host matchContents={{ vertical: true }} colorScheme={scheme}>
      <Row
        horizontalArrangement={{ spacedBy: SPACING.xs }}
        modifiers={[horizontalScroll(), selectableGroup()]}
      >
        {labels.map((label, index) => (
          <FilterChip
            key={label}
            selected={index === selectedIndex}
            colors={chipColors}
            onClick={() => onSelect(index)}
          >
            <FilterChip.Label>
              <Text>{label}</Text>
            </FilterChip.Label>
          </FilterChip>
        ))}
      </Row>
    </Host>
  );
}
