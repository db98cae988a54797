import type { Profile } from "@/lib/api/types";

import { createPersistedStore } from "./createPersistedStore";

interface SessionState {
  /** Persisted, so that a cold start without a network opens signed in. */
  member: Profile | null;
}

export const useSessionStore = createPersistedStore<SessionState>("session", { member: null });
