import assert from "node:assert/strict";
import { readFileSync, statSync } from "node:fs";
import path from "node:path";

import { runExpo } from "./expo.mjs";

const MEGABYTE = 1_000_000;
const MAX_ANDROID_EXPORT_BYTES = 9 * MEGABYTE;
// hermes-compiler has no binary for Arm Linux.
const HAS_HERMES_COMPILER = process.platform !== "linux" || process.arch === "x64";

export function checkHttpUrlIsRefused(outputDirectory) {
  assert.throws(
    () => runExpo(["export", "--output-dir", outputDirectory], { apiUrl: "http://sopan.example" }),
    /SOPAN_API_URL must be an https URL/,
  );
}

export function checkBundles(outputDirectory) {
  const formatArgs = HAS_HERMES_COMPILER ? [] : ["--no-bytecode"];
  runExpo(["export", "--source-maps", "--output-dir", outputDirectory, ...formatArgs]);

  const { android, ios } = readJson(outputDirectory, "metadata.json").fileMetadata;
  checkSources(outputDirectory, android.bundle);
  checkSources(outputDirectory, ios.bundle);
  checkAndroidSize(outputDirectory, android);
}

function checkSources(outputDirectory, bundlePath) {
  const { sources } = readJson(outputDirectory, `${bundlePath}.map`);
  assert.ok(sources.includes("/index.tsx"), `the source map of ${bundlePath} lacks /index.tsx`);
  const devSources = sources.filter((source) => /^\/(dev|tests)\//.test(source));
  assert.deepEqual(devSources, [], `${bundlePath} holds development code: ${devSources}`);
}

function checkAndroidSize(outputDirectory, { bundle, assets }) {
  const filePaths = new Set([bundle, ...assets.map((asset) => asset.path)]);
  const totalBytes = [...filePaths]
    .map((filePath) => statSync(path.join(outputDirectory, filePath)).size)
    .reduce((total, sizeBytes) => total + sizeBytes);
  const format = HAS_HERMES_COMPILER ? "bytecode" : "JavaScript";
  console.log(`Android ${format} and assets: ${(totalBytes / MEGABYTE).toFixed(2)} MB`);
  assert.ok(
    totalBytes <= MAX_ANDROID_EXPORT_BYTES,
    `the Android export has ${totalBytes} bytes, and the limit is ${MAX_ANDROID_EXPORT_BYTES}`,
  );
}

function readJson(directory, filePath) {
  return JSON.parse(readFileSync(path.join(directory, filePath), "utf8"));
}
