import { Component, type ReactNode } from 'react';
import { Column, StateMessage } from './ui';

/** Catches a render error, which would otherwise terminate the app. */
export class CrashBoundary extends Component<{ children: ReactNode }> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  override render() {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <Column grow justify="center">
        <StateMessage
          icon="alert-circle-outline"
          tone="danger"
          title="Something went wrong"
          message="Your orders and messages are safe."
          action={{ label: 'Reopen Quadside', onPress: () => this.setState({ hasCrashed: false }) }}
        />
      </Column>
    );
  }
}
