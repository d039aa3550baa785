import { Component } from 'react';

/** Shows `Fallback`, with an `onRetry` prop, if rendering the children throws. */
class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  handleRetry = () => this.setState({ hasError: false });

  render() {
    const { Fallback, children } = this.props;
    return this.state.hasError ? (
      <Fallback onRetry={this.handleRetry} />
    ) : (
      children
    );
  }
}

export default ErrorBoundary;
