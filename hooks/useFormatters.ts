// The date and duration formatters, bound to the current language.
import type { ConfigType } from 'dayjs';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useLanguage } from '../stores/languageStore';
import { type DateStyle, formatDate, formatTimeAgo } from '../utils/dates';
import { formatDuration, formatRoughDuration } from '../utils/duration';

export function useFormatters() {
  const { t } = useTranslation();
  const language = useLanguage();
  return useMemo(
    () => ({
      formatDate: (instant: ConfigType, style: DateStyle = 'date') => formatDate(instant, style, language),
      formatTimeAgo: (instant: ConfigType, now: ConfigType) => formatTimeAgo(instant, now, language),
      formatDuration: (durationSec: number) => formatDuration(durationSec, t),
      formatRoughDuration: (durationSec: number) => formatRoughDuration(durationSec, t),
    }),
    [language, t],
  );
}
