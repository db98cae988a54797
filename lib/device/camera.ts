import {
  requestCameraPermissionsAsync,
  requestMediaLibraryPermissionsAsync,
} from "expo-image-picker";
import { Platform } from "react-native";

const ANDROID_10_API_LEVEL = 29;

export async function requestCameraPermission(): Promise<boolean> {
  if (!(await requestCameraPermissionsAsync()).granted) return false;
  if (Platform.OS !== "android" || Platform.Version >= ANDROID_10_API_LEVEL) return true;
  // Before Android 10, `launchCameraAsync` also throws without WRITE_EXTERNAL_STORAGE.
  const isWriteOnly = true;
  return (await requestMediaLibraryPermissionsAsync(isWriteOnly)).granted;
}
