import { useClockStore } from "@/lib/stores/clockStore";

/** Returns the time, which advances every minute and on return to the foreground. */
export function useNow(): Date {
  return useClockStore((state) => state.now);
}
