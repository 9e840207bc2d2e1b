import { registerDevMenuItems } from "expo-dev-client";
import { ExpoSpeechRecognitionModule } from "expo-speech-recognition";
import type { ReactNode } from "react";

import { AppRoot } from "@/app-root";
import { NATIVE_CONTROLS } from "@/components/native/native-controls";
import { FAKE_JIKAN_BASE_URL, setServerFault } from "@/dev/fake-jikan-control";
import { loadSampleData } from "@/dev/load-sample-data";
import { createDeviceServices } from "@/services/device/device-services";
import { createSpeechRecognizer } from "@/services/device/speech-recognizer";
import type { Services } from "@/services/services.model";
import { FAULT_KINDS } from "@/test/fake-jikan/fault.model";

const services: Services = {
  ...createDeviceServices(),
  defaultJikanBaseUrl: FAKE_JIKAN_BASE_URL,
  speechRecognizer: createSpeechRecognizer(ExpoSpeechRecognitionModule),
  controls: NATIVE_CONTROLS,
};

void registerDevMenuItems([
  {
    name: "Load sample data",
    callback: () => setServerFault("none").then(() => loadSampleData(services)),
  },
  ...FAULT_KINDS.map((fault) => ({
    name: `Server fault: ${fault}`,
    callback: () => setServerFault(fault),
  })),
]);

/** On a development build only the data source is a stand-in. The controls are in the dev menu. */
export default function PhoneRoot(): ReactNode {
  return <AppRoot services={services} />;
}
