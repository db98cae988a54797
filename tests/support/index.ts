/** The harness of the screen tests. It mounts the real app over canned responses. */

// Registers module mocks, so it must load before the app and expo-router do.
import "./screenSetup";

export * from "../lib/support/appState";
export * from "../lib/support/factories";
export { delayReply, getStoredText, server } from "../lib/support/testApp";
export * from "./actions";
export * from "./FakeWebSocket";
export * from "./managerFactories";
export * from "./renderApp";
export * from "./responses";
