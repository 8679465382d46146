// Sends crash reports to Sentry, without personal data.
import { type Breadcrumb, captureException, init } from '@sentry/react-native';

import { redactSensitiveData } from '../utils/redaction';

function redactBreadcrumb(breadcrumb: Breadcrumb): Breadcrumb {
  // A console breadcrumb's data is the logged objects themselves, which may be circular.
  return redactSensitiveData(
    breadcrumb.category === 'console' ? { ...breadcrumb, data: undefined } : breadcrumb,
  );
}

/** Without a `dsn` nothing is sent. */
export function startCrashReporting(dsn: string | undefined): void {
  init({
    dsn,
    enabled: Boolean(dsn),
    sendDefaultPii: false,
    // Session pings would spend the user's data bundle.
    enableAutoSessionTracking: false,
    // Native crash reports skip the two hooks below, so the native SDKs must not record URLs and
    // the titles of touched views (iOS) or the extras of system broadcasts (Android).
    enableNetworkBreadcrumbs: false,
    enableAutoBreadcrumbTracking: false,
    enableSystemEventBreadcrumbs: false,
    beforeSend: redactSensitiveData,
    beforeBreadcrumb: redactBreadcrumb,
  });
}

export function reportError(error: unknown): void {
  captureException(error);
}
