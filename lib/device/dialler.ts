import { openURL } from "expo-linking";
import { AppState, type NativeEventSubscription } from "react-native";

/** Opens the dialler with `phone`, and resolves when the app is in the foreground again. */
export async function placeCall(phone: string): Promise<void> {
  let subscription: NativeEventSubscription | undefined;
  const returnToForeground = new Promise<void>((resolve) => {
    subscription = AppState.addEventListener("change", (state) => state === "active" && resolve());
  });
  try {
    await openURL(`tel:${phone}`);
    await returnToForeground;
  } finally {
    subscription?.remove();
  }
}
