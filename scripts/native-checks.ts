import type { AndroidManifest, InfoPlist } from "@/scripts/native-config";
import { MAX_BYTECODE_BYTE_COUNT, type NativeBundle } from "@/scripts/native-export";

const ENTRY_POINT_PATH = "index.tsx";
const UNSHIPPED_MODULE_PATTERNS = [/^dev\//, /^test\//, /node_modules\/react-native-web\//];

const USAGE_DESCRIPTION_KEYS = [
  "NSCameraUsageDescription",
  "NSMicrophoneUsageDescription",
  "NSSpeechRecognitionUsageDescription",
];

/** A config plugin inserts a text with this prefix when `app.json` gives none. */
const DEFAULT_DESCRIPTION_PREFIX = "Allow $(PRODUCT_NAME)";

const USED_ANDROID_PERMISSIONS = [
  "android.permission.ACCESS_NETWORK_STATE", // Offline detection
  "android.permission.CAMERA", // The scanner
  "android.permission.INTERNET", // Anime data and posters
  "android.permission.RECORD_AUDIO", // Voice search
  "android.permission.VIBRATE", // Haptics
];

export function findBundleErrors({ platform, byteCount, modulePaths }: NativeBundle): string[] {
  const errors = modulePaths
    .filter((modulePath) => UNSHIPPED_MODULE_PATTERNS.some((pattern) => pattern.test(modulePath)))
    .map((modulePath) => `The ${platform} bundle contains ${modulePath}`);

  // Also detects a changed path format, which no pattern above would match.
  if (!modulePaths.includes(ENTRY_POINT_PATH)) {
    errors.push(`The ${platform} bundle lacks the entry point ${ENTRY_POINT_PATH}`);
  }
  if (byteCount > MAX_BYTECODE_BYTE_COUNT) {
    errors.push(
      `The ${platform} bytecode has ${byteCount} bytes; the limit is ${MAX_BYTECODE_BYTE_COUNT}`,
    );
  }
  return errors;
}

export function findUsageDescriptionErrors(infoPlist: InfoPlist): string[] {
  return USAGE_DESCRIPTION_KEYS.filter((key) => !isCustomDescription(infoPlist[key])).map(
    (key) => `${key} in Info.plist is missing or is a plugin's default text`,
  );
}

export function findPermissionErrors(manifests: AndroidManifest[]): string[] {
  return listMergedPermissions(manifests)
    .filter((name) => !USED_ANDROID_PERMISSIONS.includes(name))
    .map((name) => `Android requests the unused ${name}; add it to blockedPermissions in app.json`);
}

/** As in Gradle's manifest merger, `tools:node="remove"` drops a permission from every manifest. */
export function listMergedPermissions(manifests: AndroidManifest[]): string[] {
  const permissions = manifests
    .flatMap((manifest) => [
      ...(manifest["uses-permission"] ?? []),
      ...(manifest["uses-permission-sdk-23"] ?? []),
    ])
    .map((element) => element.$);
  const names = new Set(permissions.map((permission) => permission["android:name"]));
  for (const permission of permissions) {
    if (permission["tools:node"] === "remove") names.delete(permission["android:name"]);
  }
  return [...names].sort();
}

function isCustomDescription(value: unknown): boolean {
  return (
    typeof value === "string" &&
    value.trim() !== "" &&
    !value.startsWith(DEFAULT_DESCRIPTION_PREFIX)
  );
}
