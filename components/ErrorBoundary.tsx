// Reports an error thrown while rendering, and offers to start the screens again.
import { Component, type ReactNode } from 'react';

import { i18n } from '../locales/i18n';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

interface ErrorBoundaryProps {
  onError: (error: unknown) => void;
  children: ReactNode;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error: unknown) {
    this.props.onError(error);
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen>
        <EmptyState
          illustration="rain"
          tone="info"
          title={i18n.t('crash.title')}
          message={i18n.t('crash.message')}
          action={{ label: i18n.t('actions.retry'), onPress: () => this.setState({ hasError: false }) }}
        />
      </Screen>
    );
  }
}
