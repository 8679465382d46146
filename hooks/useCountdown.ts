// The whole seconds left until a deadline. It reads the clock, so it stays right while the app is suspended.
import { useEffect, useState } from 'react';

const TICK_INTERVAL_MS = 250;

const getRemainingSec = (deadlineMs: number) => Math.max(0, Math.ceil((deadlineMs - Date.now()) / 1000));

export function useCountdown(deadlineMs: number): number {
  const [countdown, setCountdown] = useState(() => ({
    deadlineMs,
    remainingSec: getRemainingSec(deadlineMs),
  }));
  const { remainingSec } = countdown;
  if (countdown.deadlineMs !== deadlineMs)
    setCountdown({ deadlineMs, remainingSec: getRemainingSec(deadlineMs) });

  useEffect(() => {
    if (remainingSec === 0) return;
    const timer = setInterval(() => {
      const nextRemainingSec = getRemainingSec(deadlineMs);
      if (nextRemainingSec !== remainingSec) setCountdown({ deadlineMs, remainingSec: nextRemainingSec });
    }, TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [deadlineMs, remainingSec]);

  return remainingSec;
}
