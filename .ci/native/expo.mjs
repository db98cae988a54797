import { execFileSync } from "node:child_process";
import { cpSync, symlinkSync } from "node:fs";
import path from "node:path";

export const ROOT_DIRECTORY = path.resolve(import.meta.dirname, "../..");

const PREBUILD_INPUTS = ["app.config.ts", "package.json", "assets", "constants", "locales"];
const ENVIRONMENT = { ...process.env, CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };

/** Runs the Expo CLI. If it fails, the error's message holds its stderr. */
export function runExpo(args, { cwd = ROOT_DIRECTORY, apiUrl = "https://sopan.example" } = {}) {
  const cliPath = path.join(ROOT_DIRECTORY, "node_modules/expo/bin/cli");
  const env = { ...ENVIRONMENT, SOPAN_API_URL: apiUrl };
  execFileSync(process.execPath, [cliPath, ...args], { cwd, env, stdio: "pipe", encoding: "utf8" });
}

/** Generates android/ and ios/ in `copyDirectory`, because prebuild also edits package.json. */
export function prebuildCopy(copyDirectory) {
  for (const name of PREBUILD_INPUTS) {
    cpSync(path.join(ROOT_DIRECTORY, name), path.join(copyDirectory, name), { recursive: true });
  }
  symlinkSync(path.join(ROOT_DIRECTORY, "node_modules"), path.join(copyDirectory, "node_modules"));
  runExpo(["prebuild", "--no-install"], { cwd: copyDirectory });
}
