import { Component, type PropsWithChildren } from 'react';
import type { Telemetry } from '../../services/Telemetry';
import { CrashScreen } from './CrashScreen';

type ErrorBoundaryProps = PropsWithChildren<{ telemetry: Telemetry }>;

/** Reports an error thrown while rendering, which bypasses the global handler. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override componentDidCatch(error: unknown) {
    this.props.telemetry.recordError(error);
  }

  override render() {
    if (!this.state.hasError) return this.props.children;
    return <CrashScreen onRetry={() => this.setState({ hasError: false })} />;
  }
}
