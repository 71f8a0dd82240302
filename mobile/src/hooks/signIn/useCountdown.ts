import { useEffect, useState } from 'react';
import { useServices } from '../useServices';

type Countdown = {
  remainingSeconds: number;
  restart: (durationSeconds: number) => void;
};

/** Reads the clock on each tick, since timers pause in the background. */
export function useCountdown(initialSeconds: number): Countdown {
  const { clock } = useServices();
  const [nowMs, setNowMs] = useState(() => clock.getNow().getTime());
  const [endMs, setEndMs] = useState(nowMs + initialSeconds * 1000);
  const isRunning = nowMs < endMs;

  useEffect(() => {
    if (!isRunning) {
      return;
    }
    const timer = setInterval(() => setNowMs(clock.getNow().getTime()), 1000);
    return () => clearInterval(timer);
  }, [clock, isRunning]);

  function restart(durationSeconds: number): void {
    const startMs = clock.getNow().getTime();
    setNowMs(startMs);
    setEndMs(startMs + durationSeconds * 1000);
  }

  return {
    remainingSeconds: isRunning ? Math.round((endMs - nowMs) / 1000) : 0,
    restart,
  };
}
