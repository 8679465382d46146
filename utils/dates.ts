// Formats instants in the phone's time zone, in English or Luganda.
import dayjs, { type ConfigType } from 'dayjs';
import relativeTime from 'dayjs/plugin/relativeTime';

import { dayjsLuganda } from '../locales/dayjsLuganda';

dayjs.extend(relativeTime);
dayjs.locale(dayjsLuganda, undefined, true);

const DATE_PATTERNS = {
  date: 'D MMM YYYY',
  dateTime: 'D MMM YYYY, HH:mm',
  dayMonth: 'D MMM',
  weekdayDate: 'dddd D MMM',
  weekdayTime: 'ddd HH:mm',
  time: 'HH:mm',
};

export type DateStyle = keyof typeof DATE_PATTERNS;

export function formatDate(instant: ConfigType, style: DateStyle, language: string): string {
  return dayjs(instant).locale(language).format(DATE_PATTERNS[style]);
}

/** Formats "5 hours ago". An instant after `now` counts as now, since phone clocks are often wrong. */
export function formatTimeAgo(instant: ConfigType, now: ConfigType, language: string): string {
  const pastInstant = dayjs(instant).isAfter(now) ? now : instant;
  return dayjs(pastInstant).locale(language).from(now);
}
