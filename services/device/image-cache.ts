import { Image } from "expo-image";
import { Platform } from "react-native";

const MAX_DISK_CACHE_BYTE_COUNT = 200_000_000;

/** The iOS disk cache is unbounded by default. Android's has its own limit. */
export function limitImageCache(): void {
  if (Platform.OS === "ios") Image.configureCache({ maxDiskSize: MAX_DISK_CACHE_BYTE_COUNT });
}

export async function clearImageCache(): Promise<void> {
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
}
