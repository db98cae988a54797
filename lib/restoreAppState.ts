import type { AppServices } from "@/lib/appServices";
import type { CrashReporter } from "@/lib/device/types";
import { restoreLanguage } from "@/lib/i18n";
import { restoreCache } from "@/lib/query/persistence";
import { endSession } from "@/lib/session";
import { useExternalTaskStore } from "@/lib/stores/externalTaskStore";
import { usePreferenceStore } from "@/lib/stores/preferenceStore";
import { useSessionStore } from "@/lib/stores/sessionStore";
import { removeAllSheets } from "@/lib/stores/sheetStore";
import { useUploadStore } from "@/lib/stores/uploadStore";
import { useWriteQueueStore } from "@/lib/stores/writeQueueStore";

const PERSISTED_STORES = [
  useExternalTaskStore,
  usePreferenceStore,
  useSessionStore,
  useUploadStore,
  useWriteQueueStore,
];

/** Loads what the first screen needs from the phone's storage. It makes no request. */
export async function restoreAppState(services: AppServices): Promise<void> {
  const { tokenStore, queryClient, device } = services;
  // Android can recreate the activity and keep the JavaScript state, which holds the old sheets.
  removeAllSheets();
  await restoreStores(device.crashReporter);
  await restoreLanguage();
  // An unreadable keystore means signing in again.
  await tokenStore.loadTokens().catch(device.crashReporter.reportError);

  const { member } = useSessionStore.getState();
  // The app can be killed during a sign-out, and the iOS keychain outlives an uninstallation.
  if (!member || !tokenStore.getTokens()) return endSession(services);

  // A photo that was taken while Android killed the app is still among the picked files.
  const hasPhotoToRecover = useExternalTaskStore.getState().task?.kind === "picker";
  await Promise.all([
    restoreCache(queryClient, member.id),
    device.files.clearViewedFiles(),
    hasPhotoToRecover ? undefined : device.files.clearPickedFiles(),
  ]);
}

async function restoreStores(crashReporter: CrashReporter): Promise<void> {
  await Promise.all(PERSISTED_STORES.map(({ persist }) => persist.rehydrate()));
  // `rehydrate` resolves after a failed read too.
  for (const { persist } of PERSISTED_STORES) {
    if (persist.hasHydrated()) continue;
    crashReporter.reportError(new Error(`store ${persist.getOptions().name} failed to load`));
  }
}
