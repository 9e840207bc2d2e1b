import "@expo/metro-runtime";

import { registerRootComponent } from "expo";
import { lazy } from "react";
import { Platform } from "react-native";

// Each root is imported on demand, because its libraries do not load on the other platform.
const DevRoot = lazy(() =>
  Platform.OS === "web" ? import("./browser/browser-root") : import("./phone-root"),
);

registerRootComponent(() => <DevRoot />);
