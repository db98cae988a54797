import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import path from "node:path";

import plistModule from "@expo/plist";

const EXPECTED_PERMISSION_KEYS = ["NSCameraUsageDescription", "NSPhotoLibraryUsageDescription"];
const LANGUAGE_SCRIPTS = { en: "Latin", hi: "Devanagari" };

export function checkIosProject(projectDirectory) {
  const readFile = (name) => readFileSync(path.join(projectDirectory, "ios/Sopan", name), "utf8");
  const readPlist = (name) => structuredClone(plistModule.default.parse(readFile(name)));

  const info = readPlist("Info.plist");
  const permissionKeys = Object.keys(info).filter((key) => key.endsWith("UsageDescription"));
  assert.deepEqual(permissionKeys.sort(), EXPECTED_PERMISSION_KEYS);
  assert.equal(info.UIBackgroundModes, undefined);
  assert.deepEqual(readPlist("Sopan.entitlements"), {});
  // A development build reaches Metro through the exception for the local network.
  assert.deepEqual(info.NSAppTransportSecurity, {
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: true,
  });

  for (const [language, script] of Object.entries(LANGUAGE_SCRIPTS)) {
    const strings = readFile(`Supporting/${language}.lproj/InfoPlist.strings`);
    for (const key of EXPECTED_PERMISSION_KEYS) {
      assert.match(strings, new RegExp(`^${key} = "\\p{Script=${script}}`, "mu"));
    }
  }
}
