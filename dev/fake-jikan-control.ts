import Constants from "expo-constants";
import { Platform } from "react-native";

import { getFakeJikanPort } from "@/dev/ports";
import type { FaultKind } from "@/test/fake-jikan/fault.model";

// The host that delivered the app is also reachable from a phone on the same network.
const appUrl = new URL(
  Platform.OS === "web" ? location.origin : `http://${Constants.expoConfig?.hostUri}`,
);
const serverOrigin = `http://${appUrl.hostname}:${getFakeJikanPort(Number(appUrl.port))}`;

export const FAKE_JIKAN_BASE_URL = `${serverOrigin}/v4`;

export async function setServerFault(fault: FaultKind): Promise<void> {
  await fetch(`${serverOrigin}/control/fault`, { method: "POST", body: JSON.stringify({ fault }) });
}
