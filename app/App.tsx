// The root component. Each entry point renders it with its own services.
import { StatusBar } from 'expo-status-bar';

import { ErrorBoundary } from '../components/ErrorBoundary';
import { useCourseLinkListener } from '../hooks/useCourseLinkListener';
import type { Services } from '../services/services';
import { AppContent } from './AppContent';
import { AppProviders } from './AppProviders';
import { useStartup } from './useStartup';

export function App({ services }: { services: Services }) {
  // Outside the error boundary, whose Retry would otherwise follow the opening link again.
  useCourseLinkListener();
  const isReady = useStartup(services);
  if (!isReady) return null;

  return (
    <AppProviders services={services}>
      <StatusBar style="auto" />
      <ErrorBoundary onError={services.reportError}>
        <AppContent />
      </ErrorBoundary>
    </AppProviders>
  );
}
