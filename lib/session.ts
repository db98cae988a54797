import { revokeTokens, verifyCode } from "@/lib/api/auth";
import type { Schemas } from "@/lib/api/types";
import type { AppServices } from "@/lib/appServices";
import { discardUpload } from "@/lib/documents/pendingUploads";
import { clearReminders } from "@/lib/followUps/reminders";
import { i18n } from "@/lib/i18n";
import { clearCache } from "@/lib/query/persistence";
import { useSessionStore } from "@/lib/stores/sessionStore";
import { removeAllSheets } from "@/lib/stores/sheetStore";
import { showErrorToast } from "@/lib/stores/toastStore";
import { getMemberUploads } from "@/lib/stores/uploadStore";
import { removeMemberWrites } from "@/lib/stores/writeQueueStore";

export async function signIn(
  services: AppServices,
  request: Schemas["SignInRequest"],
): Promise<void> {
  const { member, ...tokens } = await verifyCode(services.client, request);
  await services.tokenStore.saveTokens(tokens);
  useSessionStore.setState({ member });
}

/** Removes everything of `memberId` from the phone, unsent items included. Works offline. */
export async function signOut(services: AppServices, memberId: string): Promise<void> {
  const tokens = services.tokenStore.getTokens();
  // Without a network the tokens stay valid on the server, but no copy of them remains.
  if (tokens) void Promise.allSettled([revokeTokens(services.client, tokens.refreshToken)]);
  removeMemberWrites(memberId);
  await Promise.all([
    ...getMemberUploads(memberId).map((upload) => discardUpload(services.device.files, upload)),
    endSession(services),
  ]);
}

/** Returns to sign-in after a refused refresh. Unsent items wait for the same member. */
export async function expireSession(services: AppServices): Promise<void> {
  showErrorToast(i18n.t("errors.invalid_token"));
  await endSession(services);
}

/** Removes all but the unsent items. The steps run in parallel, so a failed one stops no other. */
export async function endSession({ tokenStore, queryClient, device }: AppServices): Promise<void> {
  useSessionStore.setState({ member: null });
  removeAllSheets();
  await Promise.all([
    tokenStore.clearTokens(),
    clearCache(queryClient),
    clearReminders(device.reminders),
    device.files.clearViewedFiles(),
    device.files.clearPickedFiles(),
  ]);
}
