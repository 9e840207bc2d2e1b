import { useState, type ReactNode } from "react";
import { createPortal } from "react-dom";
import { useStore } from "zustand";

import { fakeDevice, SPEECH_BEHAVIORS } from "@/dev/browser/fake-device";
import { setServerFault } from "@/dev/fake-jikan-control";
import { FAULT_KINDS, type FaultKind } from "@/test/fake-jikan/fault.model";

// The server keeps its fault across a page reload, so the selection does too.
const FAULT_STORAGE_KEY = "serverFault";

const panelContainer = document.documentElement.appendChild(document.createElement("aside"));
panelContainer.className = "control-panel";

/** Sits beside the phone frame, which is the document's body. A narrow window hides it. */
export function ControlPanel({ onLoadSampleData }: { onLoadSampleData: () => void }): ReactNode {
  const { speechBehavior, isBrightnessFull } = useStore(fakeDevice);
  const [fault, setFault] = useState(
    () => FAULT_KINDS.find((kind) => kind === sessionStorage.getItem(FAULT_STORAGE_KEY)) ?? "none",
  );

  async function selectFault(newFault: FaultKind): Promise<void> {
    setFault(newFault);
    sessionStorage.setItem(FAULT_STORAGE_KEY, newFault);
    await setServerFault(newFault);
  }

  return createPortal(
    <>
      <strong>Dev controls</strong>
      <button onClick={() => selectFault("none").then(onLoadSampleData)}>Load sample data</button>
      <OptionSelect
        label="Server fault"
        options={FAULT_KINDS}
        value={fault}
        onChange={selectFault}
      />
      <OptionSelect
        label="Speech result"
        options={SPEECH_BEHAVIORS}
        value={speechBehavior}
        onChange={(behavior) => fakeDevice.setState({ speechBehavior: behavior })}
      />
      <span>Brightness: {isBrightnessFull ? "full" : "normal"}</span>
    </>,
    panelContainer,
  );
}

type OptionSelectProps<Option> = {
  label: string;
  options: readonly Option[];
  value: Option;
  onChange: (option: Option) => void;
};

function OptionSelect<Option extends string>({
  label,
  options,
  value,
  onChange,
}: OptionSelectProps<Option>): ReactNode {
  return (
    <label>
      {label}
      <select value={value} onChange={(event) => onChange(event.target.value as Option)}>
        {options.map((option) => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}
