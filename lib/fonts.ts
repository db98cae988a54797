// Each weight is imported alone, because the packages' index files bundle every weight.
import Ionicons from "@expo/vector-icons/Ionicons";
import { Outfit_400Regular } from "@expo-google-fonts/outfit/400Regular";
import { Outfit_600SemiBold } from "@expo-google-fonts/outfit/600SemiBold";
import { Outfit_700Bold } from "@expo-google-fonts/outfit/700Bold";
import { Poppins_400Regular } from "@expo-google-fonts/poppins/400Regular";
import { Poppins_600SemiBold } from "@expo-google-fonts/poppins/600SemiBold";
import { Poppins_700Bold } from "@expo-google-fonts/poppins/700Bold";
import { loadAsync } from "expo-font";

import type { Script } from "@/constants/theme";

const DEVANAGARI_PATTERN = /[\u0900-\u097f]/;

export function loadFonts(): Promise<void> {
  return loadAsync({
    Outfit_400Regular,
    Outfit_600SemiBold,
    Outfit_700Bold,
    Poppins_400Regular,
    Poppins_600SemiBold,
    Poppins_700Bold,
    ...Ionicons.font,
  });
}

/** The text decides, not the interface language: a name can be in either script. */
export function detectScript(text: string): Script {
  return DEVANAGARI_PATTERN.test(text) ? "devanagari" : "latin";
}
