/** The harness of the screen tests. It mounts the real app over canned responses. */

// Registers module mocks, so it must load before the app and expo-router do.
import "./screenSetup";

export * from "./appState";
export * from "./factories";
export { delayReply, getStoredText, server } from "./testApp";
export * from "./actions";
export * from "./FakeWebSocket";
export * from "./managerFactories";
export * from "./renderApp";
export * from "./responses";
