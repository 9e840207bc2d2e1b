import { registerRootComponent } from "expo";
import { ExpoSpeechRecognitionModule } from "expo-speech-recognition";

import { AppRoot } from "@/app-root";
import { NATIVE_CONTROLS } from "@/components/native/native-controls";
import { createDeviceServices } from "@/services/device/device-services";
import { createSpeechRecognizer } from "@/services/device/speech-recognizer";
import type { Services } from "@/services/services.model";

const services: Services = {
  ...createDeviceServices(),
  defaultJikanBaseUrl: process.env.EXPO_PUBLIC_JIKAN_BASE_URL || "https://api.jikan.moe/v4",
  speechRecognizer: createSpeechRecognizer(ExpoSpeechRecognitionModule),
  controls: NATIVE_CONTROLS,
};

registerRootComponent(() => <AppRoot services={services} />);
