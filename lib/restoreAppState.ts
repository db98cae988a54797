import type { AppServices } from "@/lib/appServices";
import { restoreLanguage } from "@/lib/i18n";
import { restoreCache } from "@/lib/query/persistence";
import { useExternalTaskStore } from "@/lib/stores/externalTaskStore";
import { usePreferenceStore } from "@/lib/stores/preferenceStore";
import { useSessionStore } from "@/lib/stores/sessionStore";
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
export async function restoreAppState({
  tokenStore,
  queryClient,
  device,
}: AppServices): Promise<void> {
  await Promise.all(PERSISTED_STORES.map((store) => store.persist.rehydrate()));
  await restoreLanguage();
  // An unreadable keystore means signing in again.
  await tokenStore.loadTokens().catch(device.crashReporter.reportError);
  if (!tokenStore.getTokens()) useSessionStore.setState({ member: null });

  const { member } = useSessionStore.getState();
  if (member) await restoreCache(queryClient, member.id);

  await device.files.clearViewedFiles();
  // A photo that was taken while Android killed the app is still among the picked files.
  if (useExternalTaskStore.getState().task?.kind !== "camera")
    await device.files.clearPickedFiles();
}
