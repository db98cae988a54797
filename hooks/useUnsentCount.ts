import { usePendingUploads } from "./useDocuments";
import { useQueuedWrites } from "./useWriteQueue";

/** Counts the member's notes, follow-up changes and documents that the server does not have. */
export function useUnsentCount(): number {
  return useQueuedWrites().length + usePendingUploads().length;
}
