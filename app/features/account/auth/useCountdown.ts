import { useEffect, useState } from 'react';

interface Countdown {
  remainingSeconds: number;
  restartCountdown: () => void;
}

/** Starts on mount. It follows the clock, because timers stop while the user is in their mail app. */
export function useCountdown(durationSeconds: number): Countdown {
  const [startTimeMs, setStartTimeMs] = useState(Date.now);
  const [elapsedSeconds, setElapsedSeconds] = useState(0);
  const isRunning = elapsedSeconds < durationSeconds;

  useEffect(() => {
    if (!isRunning) {
      return undefined;
    }
    const intervalId = setInterval(() => setElapsedSeconds(Math.round((Date.now() - startTimeMs) / 1000)), 1000);
    return () => clearInterval(intervalId);
  }, [isRunning, startTimeMs]);

  function restartCountdown(): void {
    setStartTimeMs(Date.now());
    setElapsedSeconds(0);
  }

  return { remainingSeconds: isRunning ? durationSeconds - elapsedSeconds : 0, restartCountdown };
}
