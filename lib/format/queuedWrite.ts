import type { TFunction } from "i18next";

import type { QueuedWrite } from "@/lib/stores/writeQueueStore";

import { joinParts } from "./text";
import { formatDate, formatTime } from "./time";

/** Returns everything that the member entered for `write`. */
export function formatWriteContent(write: QueuedWrite, t: TFunction): string {
  if (write.kind === "addNote") {
    return joinParts(write.callOutcome && t(`calls.outcomes.${write.callOutcome}`), write.text);
  }
  const dueAt = `${formatDate(write.dueAt, t)}, ${formatTime(write.dueAt, t)}`;
  return joinParts(t(`offline.writeKinds.${write.kind}`), dueAt, write.purpose);
}
