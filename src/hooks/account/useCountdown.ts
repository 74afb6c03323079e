import { useEffect, useState } from 'react';

import { useServices } from '../useServices';

interface Countdown {
  remainingSeconds: number;
  restartCountdown: () => void;
}

/** Reads the clock on each tick, because timers pause while the user is in their mail app. */
export function useCountdown(durationSeconds: number): Countdown {
  const { getTime } = useServices();
  const [startTime, setStartTime] = useState(getTime);
  const [currentTime, setCurrentTime] = useState(startTime);
  const elapsedSeconds = Math.max(0, Math.round((currentTime - startTime) / 1000));
  const isRunning = elapsedSeconds < durationSeconds;

  useEffect(() => {
    const timer = isRunning ? setInterval(() => setCurrentTime(getTime()), 1000) : undefined;
    return () => clearInterval(timer);
  }, [getTime, isRunning]);

  return {
    remainingSeconds: isRunning ? durationSeconds - elapsedSeconds : 0,
    restartCountdown: () => setStartTime(getTime()),
  };
}
