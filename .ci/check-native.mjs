// Checks what a phone build is made from. It needs no network and no native SDK.

import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { checkAndroidProject } from "./native/android-project.mjs";
import { checkBundles, checkHttpUrlIsRefused } from "./native/bundles.mjs";
import { prebuildCopy } from "./native/expo.mjs";
import { checkIosProject } from "./native/ios-project.mjs";

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), "sopan-native-"));
const copyDirectory = path.join(temporaryDirectory, "project");
const exportDirectory = path.join(temporaryDirectory, "export");
try {
  prebuildCopy(copyDirectory);
  await checkAndroidProject(copyDirectory);
  checkIosProject(copyDirectory);
  console.log("The prebuilt Android and iOS projects have the expected permissions and settings.");

  checkHttpUrlIsRefused(exportDirectory);
  checkBundles(exportDirectory);
} finally {
  rmSync(temporaryDirectory, { recursive: true });
}
