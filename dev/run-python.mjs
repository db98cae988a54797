// Runs the server's Python in server/, with this script's arguments.

import { spawnSync } from "node:child_process";

import { requirePython, SERVER_DIRECTORY } from "./python.mjs";

const { status } = spawnSync(requirePython(), process.argv.slice(2), {
  cwd: SERVER_DIRECTORY,
  stdio: "inherit",
});
process.exit(status ?? 1);
