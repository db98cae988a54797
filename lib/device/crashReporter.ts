import Bugsnag, { type Event } from "@bugsnag/expo";
import { configure as configureNetInfo } from "@react-native-community/netinfo";

import type { CrashReporter } from "./types";

const NOTIFY_URL = "https://notify.bugsnag.com";
const PAYLOAD_VERSION = "4";
/** After a fatal error the app closes only when the report is sent or has timed out. */
const DELIVERY_TIMEOUT_MS = 3_000;
const NOTIFIER = {
  name: "Bugsnag Expo",
  version: "57.0.0",
  url: "https://github.com/bugsnag/bugsnag-expo",
};
/** Their messages hold only identifiers and codes. Any other can quote a URL or typed text. */
const SAFE_ERROR_CLASSES = ["ApiError", "ReferenceError", "TypeError"];

const CONSOLE_REPORTER: CrashReporter = {
  setMember: () => undefined,
  reportError: (error) => console.error(error),
};

/** Without `apiKey`, errors only reach the console. */
export function createCrashReporter(apiKey: string | undefined): CrashReporter {
  // Bugsnag subscribes to NetInfo, which by default polls a Google URL.
  configureNetInfo({ reachabilityShouldRun: () => false });
  if (!apiKey) return CONSOLE_REPORTER;
  try {
    return startBugsnag(apiKey);
  } catch (error) {
    // `Bugsnag.start` throws if the keystore is unreadable, and the app must still open.
    console.error(error);
    return CONSOLE_REPORTER;
  }
}

function startBugsnag(apiKey: string): CrashReporter {
  const client = Bugsnag.start({
    apiKey,
    autoTrackSessions: false,
    // Request and console breadcrumbs hold search terms.
    enabledBreadcrumbTypes: [],
    logger: null,
    onError: async (event) => {
      removeBorrowerData(event);
      removeDeviceId(event);
      await sendReportOnce(apiKey, event);
      // Cancels the library's own delivery, which stores the reports that it cannot send.
      return false;
    },
  });

  return {
    setMember(member) {
      client.setUser(member?.id);
      client.addMetadata("organisation", "id", member?.orgId);
    },
    reportError: (error) => client.notify(error),
  };
}

function removeBorrowerData(event: Event): void {
  for (const error of event.errors) {
    if (!SAFE_ERROR_CLASSES.includes(error.errorClass)) error.errorMessage = "[removed]";
    // The library parses a line of the message that begins with "at" as a stack frame.
    error.stacktrace = error.stacktrace.filter(({ columnNumber }) => columnNumber !== undefined);
  }
}

/** The library generates a permanent id, which is also its user id while nobody is signed in. */
function removeDeviceId(event: Event): void {
  if (event.getUser().id === event.device.id) event.setUser();
  delete event.device.id;
}

async function sendReportOnce(apiKey: string, event: Event): Promise<void> {
  // The library adds a thrown value that is not an Error to the metadata, so that is replaced.
  const report = {
    ...JSON.parse(JSON.stringify(event)),
    metaData: { organisation: event.getMetadata("organisation") },
  };
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), DELIVERY_TIMEOUT_MS);
  const request = fetch(NOTIFY_URL, {
    signal: controller.signal,
    method: "POST",
    headers: {
      "Content-Type": "application/json",
      "Bugsnag-Api-Key": apiKey,
      "Bugsnag-Payload-Version": PAYLOAD_VERSION,
      "Bugsnag-Sent-At": new Date().toISOString(),
    },
    body: JSON.stringify({ apiKey, notifier: NOTIFIER, events: [report] }),
  });
  await Promise.allSettled([request]);
  clearTimeout(timer);
}
