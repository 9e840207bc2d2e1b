import type { ReactNode } from "react";

import { useServices } from "@/hooks/use-services";

type SegmentedControlProps<Option> = {
  options: readonly Option[];
  selectedOption: Option;
  getLabel: (option: Option) => string;
  onSelect: (option: Option) => void;
};

export function SegmentedControl<Option>({
  options,
  selectedOption,
  getLabel,
  onSelect,
}: SegmentedControlProps<Option>): ReactNode {
  const { controls, playHaptic } = useServices();

  function selectIndex(index: number): void {
    const option = options[index];
    if (option === undefined || option === selectedOption) return;
    playHaptic("selection");
    onSelect(option);
  }

  return (
    <controls.Segments
      labels={options.map(getLabel)}
      selectedIndex={options.indexOf(selectedOption)}
      onSelect={selectIndex}
    />
  );
}
