import { execSync } from "node:child_process";
import path from "node:path";

export const PROJECT_ROOT = path.resolve(__dirname, "..");

/** Runs an installed package's binary in `PROJECT_ROOT`. Returns its stdout, and throws if it fails. */
export function runProjectCommand(command: string): string {
  return execSync(`npm exec --no -- ${command}`, { cwd: PROJECT_ROOT, encoding: "utf8" });
}
