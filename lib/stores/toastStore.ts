import * as Haptics from "expo-haptics";
import { AccessibilityInfo } from "react-native";
import { create } from "zustand";

export interface Toast {
  kind: "success" | "error";
  message: string;
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

export function showSuccessToast(message: string): void {
  showToast({ kind: "success", message }, Haptics.NotificationFeedbackType.Success);
}

export function showErrorToast(message: string): void {
  showToast({ kind: "error", message }, Haptics.NotificationFeedbackType.Error);
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}

function showToast(toast: Toast, feedbackType: Haptics.NotificationFeedbackType): void {
  useToastStore.setState({ toast });
  AccessibilityInfo.announceForAccessibility(toast.message);
  void Haptics.notificationAsync(feedbackType);
}
