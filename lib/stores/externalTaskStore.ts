import type { DocumentType } from "@/lib/api/types";
import type { PreparedFile } from "@/lib/documents/prepareFile";

import { createPersistedStore } from "./createPersistedStore";
import type { ApplicationReference } from "./writeQueueStore";

export type ExternalTask = { memberId: string; application: ApplicationReference } & (
  | { kind: "call"; followUpId?: string }
  | { kind: "picker"; documentType: DocumentType; earlierFiles: PreparedFile[] }
);

/**
 * Why the app opened the dialler or a picker. It is persisted because Android may kill the app
 * meanwhile, and the next launch must finish the task.
 */
export const useExternalTaskStore = createPersistedStore<{ task: ExternalTask | null }>(
  "externalTask",
  { task: null },
);

export async function runExternalTask<Result>(
  task: ExternalTask,
  run: () => Promise<Result>,
): Promise<Result> {
  // A phone whose storage is full must still place calls.
  await Promise.allSettled([useExternalTaskStore.setState({ task })]);
  try {
    return await run();
  } finally {
    useExternalTaskStore.setState({ task: null });
  }
}

/** Returns, once, the task of `memberId` that was running when the app was killed. */
export function takeInterruptedTask(memberId: string): ExternalTask | null {
  const { task } = useExternalTaskStore.getState();
  if (task) useExternalTaskStore.setState({ task: null });
  return task?.memberId === memberId ? task : null;
}
