import { Component, type ReactNode } from 'react';
import { RecoveryScreen } from './RecoveryScreen';

interface ErrorBoundaryProps {
  secondaryAction?: ReactNode;
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Shows the recovery screen if `children` throw while rendering. Retry mounts them again. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  render(): ReactNode {
    const { secondaryAction, children } = this.props;
    if (!this.state.hasError) return children;
    return (
      <RecoveryScreen onRetry={() => this.setState({ hasError: false })} secondaryAction={secondaryAction} />
    );
  }
}
