import path from "node:path";

export const API_PORT = 8710;
export const APP_PORT = API_PORT + 1;
export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const APP_URL = `http://127.0.0.1:${APP_PORT}`;

export const ROOT_DIRECTORY = path.resolve(__dirname, "../../..");
export const SERVER_LOG_PATH = path.join(ROOT_DIRECTORY, "test-results/server.log");
