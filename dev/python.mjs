import { existsSync } from "node:fs";
import path from "node:path";

export const SERVER_DIRECTORY = path.resolve(import.meta.dirname, "../server");

/** Returns the path of the server's Python, or exits with the command that creates it. */
export function requirePython() {
  const executable = process.platform === "win32" ? "Scripts/python.exe" : "bin/python";
  const pythonPath = path.join(SERVER_DIRECTORY, ".venv", executable);
  if (!existsSync(pythonPath)) {
    console.error(
      "server/.venv is missing. Run: python3 -m venv server/.venv && " +
        "server/.venv/bin/pip install --no-deps --retries 1 -r server/requirements-dev.lock",
    );
    process.exit(1);
  }
  return pythonPath;
}
