import "./phone-frame.css";

import { prepareZXingModule } from "barcode-detector/polyfill";
import { Asset } from "expo-asset";
import type { ReactNode } from "react";
import decoderAsset from "zxing-wasm/reader/zxing_reader.wasm";

import { AppRoot } from "@/app-root";
import { BrowserDateTimeField } from "@/dev/browser/browser-date-time-field";
import {
  BrowserDialogHost,
  shareBrowserMessage,
  showBrowserDialog,
  showSettingsDialog,
} from "@/dev/browser/browser-dialog";
import { BrowserMenu } from "@/dev/browser/browser-menu";
import { BrowserSegments } from "@/dev/browser/browser-segments";
import { BrowserStackHeader } from "@/dev/browser/browser-stack-header";
import { BrowserTabNavigator } from "@/dev/browser/browser-tab-navigator";
import { ControlPanel } from "@/dev/browser/control-panel";
import { createFakeSpeechRecognizer, maximizeFakeBrightness } from "@/dev/browser/fake-device";
import { FAKE_JIKAN_BASE_URL } from "@/dev/fake-jikan-control";
import { loadSampleData } from "@/dev/load-sample-data";
import { createDeviceServices } from "@/services/device/device-services";
import type { Services } from "@/services/services.model";

// By default expo-camera downloads its QR decoder from a CDN.
const decoderUri = Asset.fromModule(decoderAsset).uri;
void prepareZXingModule({ overrides: { locateFile: () => decoderUri }, fireImmediately: true });

const services: Services = {
  ...createDeviceServices(),
  defaultJikanBaseUrl: FAKE_JIKAN_BASE_URL,
  speechRecognizer: createFakeSpeechRecognizer(),
  showDialog: showBrowserDialog,
  shareMessage: shareBrowserMessage,
  openUrl: async (url) => window.open(url, "_blank", "noopener"),
  openSystemSettings: showSettingsDialog,
  maximizeBrightness: maximizeFakeBrightness,
  controls: {
    TabNavigator: BrowserTabNavigator,
    DateTimeField: BrowserDateTimeField,
    Menu: BrowserMenu,
    Segments: BrowserSegments,
    renderStackHeader: (props) => <BrowserStackHeader {...props} />,
  },
};

export default function BrowserRoot(): ReactNode {
  return (
    <>
      <AppRoot services={services} />
      <BrowserDialogHost />
      <ControlPanel onLoadSampleData={() => loadSampleData(services)} />
    </>
  );
}
