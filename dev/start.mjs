// `npm run dev`: starts the dev server, the browser preview and Metro for a phone.

import { spawn } from "node:child_process";
import { readFileSync } from "node:fs";
import { createRequire } from "node:module";
import { networkInterfaces } from "node:os";
import path from "node:path";
import { createInterface } from "node:readline";

import { renderUnicodeCompact } from "uqr";

import { requirePython, SERVER_DIRECTORY } from "./python.mjs";

const SERVER_PORT = process.env.PORT ?? "8000";
const METRO_PORT = process.env.METRO_PORT ?? "8081";
const PREVIEW_PORT = process.env.PREVIEW_PORT ?? "8082";
const LAN_ADDRESS = process.env.LAN_ADDRESS ?? findLanAddress();
const EXPO_CLI_PATH = createRequire(import.meta.url).resolve("expo/bin/cli");

const children = [];

/** Prefers a Wi-Fi or Ethernet address to that of a container bridge or a VPN. */
function findLanAddress() {
  const addresses = Object.entries(networkInterfaces())
    .filter(([name]) => !/^(docker|br-|veth|vEthernet|virbr|vmnet|utun|tun|tailscale)/.test(name))
    .flatMap(([, interfaceAddresses]) => interfaceAddresses);
  return (
    addresses.find(({ family, internal }) => family === "IPv4" && !internal)?.address ?? "localhost"
  );
}

function stopChildren() {
  children.forEach((child) => child.kill());
}

function startChild(command, args, { env, ...options }) {
  const child = spawn(command, args, { ...options, env: { ...process.env, ...env } });
  child.on("exit", (code) => {
    process.exitCode ??= code ?? 0;
    stopChildren();
  });
  children.push(child);
  return child;
}

function startServer() {
  const server = startChild(requirePython(), ["-m", "dev", "--reload"], {
    cwd: SERVER_DIRECTORY,
    env: { HOST: process.env.HOST ?? "0.0.0.0", PORT: SERVER_PORT },
    stdio: ["ignore", "inherit", "pipe"],
  });
  return new Promise((resolve) => {
    createInterface({ input: server.stderr }).on("line", (line) => {
      console.error(line);
      if (line.includes("Application startup complete")) resolve(true);
    });
    server.on("close", () => resolve(false));
  });
}

function startExpo(port, { cwd, env }) {
  // Headless mode skips the download of the standalone debugger, but also draws no QR code.
  const offlineEnv = {
    EXPO_OFFLINE: process.env.EXPO_OFFLINE ?? "1",
    EXPO_NO_TELEMETRY: "1",
    EXPO_UNSTABLE_HEADLESS: "1",
  };
  startChild(process.execPath, [EXPO_CLI_PATH, "start", "--port", port], {
    cwd,
    stdio: ["ignore", "inherit", "inherit"],
    env: { ...offlineEnv, ...env },
  });
}

function printAddressesAndLogins() {
  const logins = JSON.parse(readFileSync(path.join(SERVER_DIRECTORY, "dev/logins.json"), "utf8"));
  const loginLines = logins.map(
    ({ phone, name, role, organisation }) =>
      `  ${phone.slice(3)}  ${name}, ${role} of ${organisation}`,
  );
  const phoneUrl = `exp://${LAN_ADDRESS}:${METRO_PORT}`;
  console.log(`
${renderUnicodeCompact(phoneUrl)}

Browser preview  http://localhost:${PREVIEW_PORT}
Phone            ${phoneUrl} (the QR code above)
API and website  http://localhost:${SERVER_PORT}

Test logins. Each code appears here, in a line that starts with "SMS to".
${loginLines.join("\n")}
`);
}

process.on("SIGINT", stopChildren);
process.on("SIGTERM", stopChildren);

if (await startServer()) {
  printAddressesAndLogins();
  startExpo(PREVIEW_PORT, {
    cwd: import.meta.dirname,
    env: { EXPO_PUBLIC_API_URL: `http://localhost:${SERVER_PORT}` },
  });
  startExpo(METRO_PORT, {
    cwd: path.dirname(import.meta.dirname),
    env: {
      SOPAN_API_URL: `http://${LAN_ADDRESS}:${SERVER_PORT}`,
      REACT_NATIVE_PACKAGER_HOSTNAME: LAN_ADDRESS,
    },
  });
}
