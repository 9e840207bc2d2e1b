import { randomUUID } from "expo-crypto";
import { openSettings, openURL } from "expo-linking";
import { openDatabaseAsync } from "expo-sqlite";
import { Share } from "react-native";

import type { SqlConnection } from "@/services/database/database";
import { maximizeBrightness } from "@/services/device/brightness";
import { showDialog } from "@/services/device/dialog";
import { playHaptic } from "@/services/device/haptics";
import { clearImageCache, limitImageCache } from "@/services/device/image-cache";
import { watchNetwork } from "@/services/device/network";
import type { Services } from "@/services/services.model";

const DATABASE_NAME = "mirukai.db";

type DeviceServices = Omit<Services, "controls" | "defaultJikanBaseUrl" | "speechRecognizer">;

export function createDeviceServices(): DeviceServices {
  limitImageCache();
  let connection: SqlConnection | undefined;

  return {
    async openDatabase() {
      connection ??= await openDatabaseAsync(DATABASE_NAME);
      return connection;
    },
    fetch: (url, init) => fetch(url, init),
    createId: randomUUID,
    getNow: () => new Date(),
    watchNetwork,
    showDialog,
    async shareMessage(message) {
      // Android drops `url`, so the link is part of `message`.
      await Share.share({ message });
    },
    openUrl: openURL,
    openSystemSettings: openSettings,
    maximizeBrightness,
    playHaptic,
    clearImageCache,
  };
}
