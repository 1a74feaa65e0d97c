import { useCallback, useEffect, useState } from "react";
import { SECOND_MS } from "@shared/limits";

/** Counts to a moment and not in ticks, so that it is right after the app has been in the background. */
export function useCountdown() {
  const [{ endsAt, secondsLeft }, setState] = useState({ endsAt: 0, secondsLeft: 0 });
  const isRunning = secondsLeft > 0;

  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(
      () => setState({ endsAt, secondsLeft: Math.ceil((endsAt - Date.now()) / SECOND_MS) }),
      250,
    );
    return () => clearInterval(timer);
  }, [endsAt, isRunning]);

  const start = useCallback(
    (seconds: number) => setState({ endsAt: Date.now() + seconds * SECOND_MS, secondsLeft: seconds }),
    [],
  );
  return {
    isRunning,
    start,
    time: `${Math.floor(secondsLeft / 60)}:${String(secondsLeft % 60).padStart(2, "0")}`,
  };
}
