import { Component, type ComponentType, type ReactNode } from 'react';

export interface ErrorFallbackProps {
  /** Mounts the children again. */
  onRetry: () => void;
}

interface ErrorBoundaryProps {
  Fallback: ComponentType<ErrorFallbackProps>;
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Shows `Fallback` in place of children that threw while rendering. React logs the error. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  render(): ReactNode {
    const { Fallback, children } = this.props;
    return this.state.hasError ? <Fallback onRetry={() => this.setState({ hasError: false })} /> : children;
  }
}
