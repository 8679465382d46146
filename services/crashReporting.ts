// Sends crash reports to Sentry, without personal data.
import { captureException, init } from '@sentry/react-native';

import { redactSensitiveData } from '../utils/redaction';

/** Without a `dsn` nothing is sent. */
export function startCrashReporting(dsn: string | undefined): void {
  init({
    dsn,
    enabled: Boolean(dsn),
    sendDefaultPii: false,
    // Session pings would spend the user's data bundle.
    enableAutoSessionTracking: false,
    beforeSend: redactSensitiveData,
    beforeBreadcrumb: redactSensitiveData,
  });
}

export function reportError(error: unknown): void {
  captureException(error);
}
