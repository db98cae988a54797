import type { Language } from "@/lib/api/types";

import { createPersistedStore } from "./createPersistedStore";

/** Choices that belong to the phone, and so outlast a sign-out. */
interface PreferenceState {
  /** null until the user chooses; the phone's language applies until then. */
  language: Language | null;
  hasAskedReminderPermission: boolean;
  hasSeenExactAlarmHint: boolean;
  usesFinancialYear: boolean;
}

export const usePreferenceStore = createPersistedStore<PreferenceState>("preferences", {
  language: null,
  hasAskedReminderPermission: false,
  hasSeenExactAlarmHint: false,
  usesFinancialYear: false,
});
