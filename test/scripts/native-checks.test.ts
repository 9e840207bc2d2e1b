import {
  findBundleErrors,
  findPermissionErrors,
  findUsageDescriptionErrors,
} from "@/scripts/native-checks";

const WIFI_PERMISSION = "android.permission.ACCESS_WIFI_STATE";

function buildBundle(overrides) {
  return { platform: "ios", byteCount: 1000, modulePaths: ["index.tsx"], ...overrides };
}

function buildInfoPlist(overrides = {}) {
  return {
    NSCameraUsageDescription: "Scans codes.",
    NSMicrophoneUsageDescription: "Hears a title.",
    NSSpeechRecognitionUsageDescription: "Turns a title into text.",
    ...overrides,
  };
}

function buildManifest(permissionName, attributes = {}, elementName = "uses-permission") {
  return { [elementName]: [{ $: { "android:name": permissionName, ...attributes } }] };
}

describe("findBundleErrors", () => {
  test.each([
    "dev/sample-data.ts",
    "test/support/builders.ts",
    "node_modules/react-native-web/dist/index.js",
    "node_modules/expo/node_modules/react-native-web/dist/index.js",
  ])("reports the module %s", (modulePath) => {
    const bundle = buildBundle({ modulePaths: ["index.tsx", modulePath] });

    expect(findBundleErrors(bundle)).toEqual([`The ios bundle contains ${modulePath}`]);
  });

  test.each([
    "services/device/dialog.ts",
    "node_modules/library/dev/index.js",
    "node_modules/react-native-webview/index.js",
  ])("accepts the module %s", (modulePath) => {
    const bundle = buildBundle({ modulePaths: ["index.tsx", modulePath] });

    expect(findBundleErrors(bundle)).toEqual([]);
  });

  test("reports a bundle without the production entry point", () => {
    const bundle = buildBundle({ modulePaths: [] });

    expect(findBundleErrors(bundle)).toEqual([expect.stringContaining("index.tsx")]);
  });

  test("accepts bytecode of exactly 6.5 MB", () => {
    expect(findBundleErrors(buildBundle({ byteCount: 6_500_000 }))).toEqual([]);
  });

  test("reports bytecode over 6.5 MB", () => {
    const bundle = buildBundle({ platform: "android", byteCount: 6_500_001 });

    expect(findBundleErrors(bundle)).toEqual([
      "The android bytecode has 6500001 bytes; the limit is 6500000",
    ]);
  });
});

describe("findUsageDescriptionErrors", () => {
  test("accepts three custom texts", () => {
    expect(findUsageDescriptionErrors(buildInfoPlist())).toEqual([]);
  });

  test.each([
    ["NSCameraUsageDescription", undefined],
    ["NSMicrophoneUsageDescription", undefined],
    ["NSSpeechRecognitionUsageDescription", undefined],
    ["NSCameraUsageDescription", " "],
    ["NSMicrophoneUsageDescription", "Allow $(PRODUCT_NAME) to access your microphone"],
  ])("reports %s when it is %p", (key, text) => {
    const infoPlist = buildInfoPlist({ [key]: text });

    expect(findUsageDescriptionErrors(infoPlist)).toEqual([expect.stringContaining(key)]);
  });
});

describe("findPermissionErrors", () => {
  test("accepts a permission that the app uses", () => {
    expect(findPermissionErrors([buildManifest("android.permission.CAMERA")])).toEqual([]);
  });

  test.each(["uses-permission", "uses-permission-sdk-23"])(
    "reports an unused permission in a library's <%s>",
    (elementName) => {
      const manifests = [{}, buildManifest(WIFI_PERMISSION, {}, elementName)];

      expect(findPermissionErrors(manifests)).toEqual([expect.stringContaining(WIFI_PERMISSION)]);
    },
  );

  test("reports a permission once when two manifests request it", () => {
    const manifests = [buildManifest(WIFI_PERMISSION), buildManifest(WIFI_PERMISSION)];

    expect(findPermissionErrors(manifests)).toHaveLength(1);
  });

  test("accepts a library's permission that the app blocks", () => {
    const appManifest = buildManifest(WIFI_PERMISSION, { "tools:node": "remove" });

    expect(findPermissionErrors([appManifest, buildManifest(WIFI_PERMISSION)])).toEqual([]);
  });
});
