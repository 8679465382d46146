// Formats lengths of time.
import type { TFunction } from 'i18next';

const padTwoDigits = (value: number) => String(value).padStart(2, '0');

/** Formats a playback position or a countdown: "3:10", "1:02:05". */
export function formatClock(durationSec: number): string {
  const totalSec = Math.max(0, Math.floor(durationSec));
  const hours = Math.floor(totalSec / 3600);
  const minutes = Math.floor(totalSec / 60) % 60;
  const seconds = padTwoDigits(totalSec % 60);
  return hours > 0 ? `${hours}:${padTwoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}

/** Formats a length to the nearest minute, or in seconds under a minute: "45 s", "4 min", "1 h 24 min". */
export function formatDuration(durationSec: number, t: TFunction): string {
  if (Math.round(durationSec) < 60) return t('units.seconds', { seconds: Math.round(durationSec) });
  const totalMinutes = Math.round(durationSec / 60);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return t('units.minutes', { minutes });
  return minutes === 0
    ? t('units.hours', { hours })
    : `${t('units.hours', { hours })} ${t('units.minutes', { minutes })}`;
}

/** Formats a length in its largest whole unit: "12 min", "9 h", "3 days". Days start after 48 hours. */
export function formatRoughDuration(durationSec: number, t: TFunction): string {
  const minutes = Math.max(1, Math.floor(durationSec / 60));
  const hours = Math.floor(minutes / 60);
  if (hours === 0) return t('units.minutes', { minutes });
  return hours <= 48 ? t('units.hours', { hours }) : t('units.days', { days: Math.floor(hours / 24) });
}
