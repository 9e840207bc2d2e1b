import { XML } from "expo/config-plugins";
import { existsSync, readFileSync } from "node:fs";
import path from "node:path";

import { runProjectCommand } from "@/scripts/project-command";

export type InfoPlist = Record<string, unknown>;

type PermissionElement = { $: { "android:name": string; "tools:node"?: string } };

export type AndroidManifest = {
  "uses-permission"?: PermissionElement[];
  "uses-permission-sdk-23"?: PermissionElement[];
};

type NativeConfig = {
  infoPlist: InfoPlist;
  /** The app's manifest, and the libraries' manifests that Gradle merges into a release build. */
  androidManifests: AndroidManifest[];
};

type IntrospectedConfig = {
  _internal: {
    modResults: {
      ios: { infoPlist: InfoPlist };
      android: { manifest: { manifest: AndroidManifest } };
    };
  };
};

type AndroidProject = { sourceDir: string };
type ExpoModuleList = { modules: { projects: AndroidProject[] }[] };
type ReactNativeConfig = {
  reactNativePath: string;
  dependencies: Record<string, { platforms: { android: AndroidProject } }>;
};

/** Reads what the config plugins generate from `app.json`, without creating the native projects. */
export async function readNativeConfig(): Promise<NativeConfig> {
  const config: IntrospectedConfig = JSON.parse(
    runProjectCommand("expo config --type introspect --json"),
  );
  const { ios, android } = config._internal.modResults;
  const libraryManifests = await Promise.all(findLibraryManifestPaths().map(readManifest));
  return {
    infoPlist: ios.infoPlist,
    androidManifests: [android.manifest.manifest, ...libraryManifests],
  };
}

/** Covers the autolinked npm packages. Their Maven dependencies exist only in a Gradle build. */
function findLibraryManifestPaths(): string[] {
  const { modules } = runAutolinking<ExpoModuleList>("resolve");
  const { reactNativePath, dependencies } =
    runAutolinking<ReactNativeConfig>("react-native-config");
  const projects: AndroidProject[] = [
    { sourceDir: path.join(reactNativePath, "ReactAndroid") },
    ...modules.flatMap((expoModule) => expoModule.projects),
    ...Object.values(dependencies).map((dependency) => dependency.platforms.android),
  ];
  return projects
    .map(({ sourceDir }) => path.join(sourceDir, "src/main/AndroidManifest.xml"))
    .filter(existsSync);
}

function runAutolinking<Output>(subcommand: string): Output {
  return JSON.parse(
    runProjectCommand(`expo-modules-autolinking ${subcommand} --platform android --json`),
  );
}

async function readManifest(manifestPath: string): Promise<AndroidManifest> {
  const { manifest } = await XML.parseXMLAsync(readFileSync(manifestPath, "utf8"));
  // The parser returns a string for an element without attributes or children.
  return typeof manifest === "string" ? {} : (manifest as AndroidManifest);
}
