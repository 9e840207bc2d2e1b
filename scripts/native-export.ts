import { readFileSync, statSync } from "node:fs";
import path from "node:path";

import { PROJECT_ROOT, runProjectCommand } from "@/scripts/project-command";

export const MAX_BYTECODE_BYTE_COUNT = 6_500_000;

const PLATFORMS = ["ios", "android"] as const;

type NativePlatform = (typeof PLATFORMS)[number];

export type NativeBundle = {
  platform: NativePlatform;
  /** The size of the Hermes bytecode file. */
  byteCount: number;
  /** Relative to the project root, such as `app/_layout.tsx` or `node_modules/react/index.js`. */
  modulePaths: string[];
};

type ExportMetadata = { fileMetadata: Record<NativePlatform, { bundle: string }> };

/** Exports the production entry point to Hermes bytecode, under `dist/`. */
export function exportNativeBundles(): NativeBundle[] {
  const bytecodePaths = exportBundles("dist/bytecode");
  // A separate export: `--source-maps` moves the debug tables out of the bytecode and shrinks it.
  const mappedBundlePaths = exportBundles("dist/source-maps", "--source-maps");

  return PLATFORMS.map((platform) => {
    const { sources } = readJson<{ sources: string[] }>(`${mappedBundlePaths[platform]}.map`);
    return {
      platform,
      byteCount: statSync(bytecodePaths[platform]).size,
      modulePaths: sources.map((source) => source.replace(/^\//, "")),
    };
  });
}

/** Returns the absolute path of each platform's bundle. */
function exportBundles(outputDirectory: string, flags = ""): Record<NativePlatform, string> {
  runProjectCommand(`expo export -p ios -p android --output-dir ${outputDirectory} ${flags}`);
  const outputPath = path.join(PROJECT_ROOT, outputDirectory);
  const { fileMetadata } = readJson<ExportMetadata>(path.join(outputPath, "metadata.json"));
  return {
    ios: path.join(outputPath, fileMetadata.ios.bundle),
    android: path.join(outputPath, fileMetadata.android.bundle),
  };
}

function readJson<Content>(filePath: string): Content {
  return JSON.parse(readFileSync(filePath, "utf8"));
}
