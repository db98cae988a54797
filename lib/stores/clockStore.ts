import { focusManager } from "@tanstack/react-query";
import { create } from "zustand";

const TICK_INTERVAL_MS = 60_000;

/** One clock for every age label and due group, so that they change together. */
export const useClockStore = create<{ now: Date }>(() => ({ now: new Date() }));

export function startClock(): () => void {
  const updateNow = () => useClockStore.setState({ now: new Date() });
  const timer = setInterval(updateNow, TICK_INTERVAL_MS);
  const unsubscribe = focusManager.subscribe(updateNow);
  updateNow();
  return () => {
    clearInterval(timer);
    unsubscribe();
  };
}
