import {
  findBundleErrors,
  findPermissionErrors,
  findUsageDescriptionErrors,
  listMergedPermissions,
} from "@/scripts/native-checks";
import { readNativeConfig } from "@/scripts/native-config";
import { exportNativeBundles } from "@/scripts/native-export";

async function checkNativeBuild(): Promise<void> {
  const { infoPlist, androidManifests } = await readNativeConfig();
  console.log(`Android permissions: ${listMergedPermissions(androidManifests).join(", ")}`);

  console.log("Exporting the iOS and Android bundles…");
  const bundles = exportNativeBundles();
  for (const { platform, byteCount, modulePaths } of bundles) {
    console.log(`${platform}: ${byteCount} bytes of bytecode, ${modulePaths.length} modules`);
  }

  const errors = [
    ...bundles.flatMap(findBundleErrors),
    ...findUsageDescriptionErrors(infoPlist),
    ...findPermissionErrors(androidManifests),
  ];
  if (errors.length === 0) {
    console.log("All native checks passed.");
  } else {
    console.error(errors.join("\n"));
    process.exitCode = 1;
  }
}

void checkNativeBuild();
