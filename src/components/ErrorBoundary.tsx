import { Component, type ReactNode } from 'react';

import { Button } from './Button';
import { MessageState } from './MessageState';

interface ErrorBoundaryProps {
  title: string;
  children: ReactNode;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <MessageState
        picture="alert-circle-outline"
        title={this.props.title}
        message="Your stations and settings are safe."
      >
        <Button label="Try again" onPress={() => this.setState({ hasError: false })} />
      </MessageState>
    );
  }
}
