import assert from "node:assert/strict";
import { existsSync, readFileSync } from "node:fs";
import path from "node:path";

import configPlugins from "expo/config-plugins.js";

import { ROOT_DIRECTORY } from "./expo.mjs";

const EXPECTED_PERMISSIONS = [
  "android.permission.ACCESS_NETWORK_STATE",
  "android.permission.CAMERA",
  "android.permission.INTERNET",
  "android.permission.POST_NOTIFICATIONS",
  // Restores the reminders after a restart of the phone.
  "android.permission.RECEIVE_BOOT_COMPLETED",
  "android.permission.SCHEDULE_EXACT_ALARM",
  "android.permission.VIBRATE",
  // expo-image-picker's camera needs it before Android 10.
  "android.permission.WRITE_EXTERNAL_STORAGE",
];

export async function checkAndroidProject(projectDirectory) {
  const manifest = await readManifest(
    path.join(projectDirectory, "android/app/src/main/AndroidManifest.xml"),
  );
  assert.deepEqual(mergePermissions(manifest, await readLibraryManifests()), EXPECTED_PERMISSIONS);

  const attributes = manifest.application[0].$;
  assert.equal(attributes["android:allowBackup"], "false", "allowBackup must be false");
  assert.ok(attributes["android:dataExtractionRules"], "dataExtractionRules must be set");
  // Android refuses cleartext traffic unless one of these allows it.
  for (const name of ["android:usesCleartextTraffic", "android:networkSecurityConfig"]) {
    assert.equal(attributes[name], undefined, `${name} must not be set in the release manifest`);
  }
}

/** Gradle also merges the manifests of Maven dependencies, which are not in node_modules. */
function readLibraryManifests() {
  const lockFile = JSON.parse(readFileSync(path.join(ROOT_DIRECTORY, "package-lock.json"), "utf8"));
  const manifestPaths = Object.keys(lockFile.packages)
    .map((directory) =>
      path.join(ROOT_DIRECTORY, directory, "android/src/main/AndroidManifest.xml"),
    )
    .filter(existsSync);
  return Promise.all(manifestPaths.map(readManifest));
}

async function readManifest(manifestPath) {
  return (await configPlugins.AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath))
    .manifest;
}

/** Returns the sorted permissions that any manifest declares and `appManifest` does not remove. */
function mergePermissions(appManifest, libraryManifests) {
  const elements = [appManifest, ...libraryManifests].flatMap(
    (manifest) => manifest["uses-permission"] ?? [],
  );
  const names = new Set(elements.map((element) => element.$["android:name"]));
  for (const element of appManifest["uses-permission"]) {
    if (element.$["tools:node"] === "remove") names.delete(element.$["android:name"]);
  }
  return [...names].sort();
}
