import type { Schemas } from "@/lib/api/types";

import { runAndSettle } from "./actions";

let openSocket: FakeWebSocket | undefined;

class FakeWebSocket {
  onmessage?: (message: { data: string }) => void;

  constructor() {
    openSocket = this;
  }

  close() {
    openSocket = undefined;
  }
}

Object.assign(globalThis, { WebSocket: FakeWebSocket });

export function emitApplicationChanges(...applicationIds: string[]) {
  return emitEvents(
    applicationIds.map((applicationId) => ({ type: "application_changed", applicationId })),
  );
}

export function emitOrganisationChange() {
  return emitEvents([{ type: "organisation_changed" }]);
}

function emitEvents(events: Schemas["Event"][]) {
  const listener = openSocket?.onmessage;
  if (!listener) throw new Error("the app has no open WebSocket");
  return runAndSettle(() => events.forEach((event) => listener({ data: JSON.stringify(event) })));
}
