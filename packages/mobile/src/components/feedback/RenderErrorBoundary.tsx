// Replaces its children after a render error, which would otherwise unmount the whole app.
import { Component, type ReactNode } from 'react';

interface RenderErrorBoundaryProps {
  /** `onRetry` mounts the children again. */
  renderFallback: (onRetry: () => void) => ReactNode;
  children: ReactNode;
}

interface RenderErrorBoundaryState {
  hasError: boolean;
}

export class RenderErrorBoundary extends Component<
  RenderErrorBoundaryProps,
  RenderErrorBoundaryState
> {
  override state = { hasError: false };

  static getDerivedStateFromError(): RenderErrorBoundaryState {
    return { hasError: true };
  }

  override render(): ReactNode {
    return this.state.hasError
      ? this.props.renderFallback(() => this.setState({ hasError: false }))
      : this.props.children;
  }
}
