import { useEffect, useState } from "react";

/** Counts against the clock, because timers pause while the member reads the SMS in another app. */
export function useCountdown(durationSeconds: number): {
  remainingSeconds: number;
  restart: () => void;
} {
  const [startedAt, setStartedAt] = useState(Date.now);
  const [now, setNow] = useState(startedAt);

  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 1_000);
    return () => clearInterval(timer);
  }, [startedAt]);

  const elapsedSeconds = Math.max(0, Math.round((now - startedAt) / 1_000));
  return {
    remainingSeconds: Math.max(0, durationSeconds - elapsedSeconds),
    restart: () => setStartedAt(Date.now()),
  };
}
