import { Component } from 'react';

/** After a render error, shows renderFallback(retryRender). */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error) {
    this.props.onError(error);
  }

  render() {
    return this.state.hasError
      ? this.props.renderFallback(() => this.setState({ hasError: false }))
      : this.props.children;
  }
}
