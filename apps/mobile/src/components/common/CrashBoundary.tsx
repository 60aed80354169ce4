import { Component, type ReactNode } from 'react';

import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

interface CrashBoundaryProps {
  title: string;
  children: ReactNode;
}

/** Keeps one screen's fault from taking the app down with it. */
export class CrashBoundary extends Component<CrashBoundaryProps, { crashed: boolean }> {
  state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  retry = (): void => this.setState({ crashed: false });

  render(): ReactNode {
    if (!this.state.crashed) return this.props.children;

    return (
      <Screen title={this.props.title}>
        <EmptyState
          icon="warning-outline"
          tone="low"
          title="This screen could not be shown"
          message="Your saved work is safe. Check the connection and try again."
          action={{ title: 'Retry', onPress: this.retry }}
        />
      </Screen>
    );
  }
}
