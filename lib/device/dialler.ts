import { openURL } from "expo-linking";
import { AppState, type NativeEventSubscription } from "react-native";

/** Opens the dialler with `phone`, and resolves when the app is in the foreground again. */
export async function placeCall(phone: string): Promise<void> {
  let subscription: NativeEventSubscription | undefined;
  let hasLeftForeground = false;
  const returnToForeground = new Promise<void>((resolve) => {
    subscription = AppState.addEventListener("change", (state) => {
      if (state === "active") resolve();
      else hasLeftForeground = true;
    });
  });
  try {
    await openURL(`tel:${phone}`);
    await returnToForeground;
  } catch (error) {
    // iOS asks before it dials, and reports a cancelled prompt as a failure to open the URL.
    if (!hasLeftForeground) throw error;
  } finally {
    subscription?.remove();
  }
}
