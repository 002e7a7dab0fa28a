import { Component, type PropsWithChildren, type ReactNode } from 'react';

import { clearOfflineCache } from '@/api/offlineCache';
import { i18n } from '@/i18n';

import { EmptyState } from './EmptyState';
import { MessageScreen } from './MessageScreen';

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Replaces `children` with a screen that offers to restart them when rendering throws. */
export class ErrorBoundary extends Component<PropsWithChildren, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  // Saved data may be what caused the error, and would cause it again on every start.
  private readonly restartApp = (): void => {
    void clearOfflineCache().finally(() => this.setState({ hasError: false }));
  };

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;

    return (
      <MessageScreen>
        <EmptyState
          icon="alert-circle-outline"
          tone="error"
          title={i18n.t('app.crash.title')}
          message={i18n.t('app.crash.message')}
          action={{ label: i18n.t('app.crash.restart'), icon: 'refresh', onPress: this.restartApp }}
        />
      </MessageScreen>
    );
  }
}
