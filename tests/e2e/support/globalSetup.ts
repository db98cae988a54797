// Builds and serves the browser preview, and starts the dev server on a new database.

import { execFile, spawn } from "node:child_process";
import { once } from "node:events";
import { createReadStream, existsSync, mkdirSync, openSync, readFileSync } from "node:fs";
import { createServer } from "node:http";
import path from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import { promisify } from "node:util";

import { API_PORT, API_URL, APP_PORT, ROOT_DIRECTORY, SERVER_LOG_PATH } from "./addresses";

const PREVIEW_DIRECTORY = path.join(ROOT_DIRECTORY, "dev");
const BUILD_DIRECTORY = path.join(PREVIEW_DIRECTORY, "dist");

export default async function startServers() {
  await buildPreview();
  const apiServer = await startApiServer();
  const previewServer = createServer(servePreviewFile).listen(APP_PORT, "127.0.0.1");

  return async () => {
    previewServer.close();
    apiServer.kill("SIGINT");
    await once(apiServer, "exit");
  };
}

function buildPreview() {
  return promisify(execFile)(process.execPath, [require.resolve("expo/bin/cli"), "export"], {
    cwd: PREVIEW_DIRECTORY,
    env: {
      ...process.env,
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      EXPO_PUBLIC_API_URL: API_URL,
    },
  });
}

function servePreviewFile(request, response) {
  const filePath = path.join(BUILD_DIRECTORY, new URL(request.url, API_URL).pathname);
  const isAsset = path.extname(filePath) !== "" && existsSync(filePath);
  createReadStream(isAsset ? filePath : path.join(BUILD_DIRECTORY, "index.html")).pipe(response);
}

async function startApiServer() {
  const { requirePython, SERVER_DIRECTORY } = await import("../../../dev/python.mjs");
  mkdirSync(path.dirname(SERVER_LOG_PATH), { recursive: true });
  const logFile = openSync(SERVER_LOG_PATH, "w");
  const server = spawn(requirePython(), ["-m", "dev.e2e_server"], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, PORT: String(API_PORT) },
    stdio: ["ignore", logFile, logFile],
  });

  const readLog = () => readFileSync(SERVER_LOG_PATH, "utf8");
  while (!readLog().includes("Uvicorn running")) {
    if (server.exitCode !== null) throw new Error(`dev server exited: ${readLog()}`);
    await sleep(100);
  }
  return server;
}
