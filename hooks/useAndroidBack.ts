import { useEffect, useEffectEvent } from "react";
import { BackHandler } from "react-native";

/** Subscribes once, so that the component mounted last always receives the button first. */
export function useAndroidBack(onBack: () => void): void {
  const handleBack = useEffectEvent(onBack);
  useEffect(() => {
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, []);
}
