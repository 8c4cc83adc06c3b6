import { Component } from 'react';

/** `children` is given how many times the parent has come back from an error. */
export class ErrorBoundary extends Component {
  state = { hasFailed: false, recoveries: 0 };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  componentDidCatch(error) {
    this.props.onError(error);
  }

  recover = () =>
    this.setState(({ recoveries }) => ({
      hasFailed: false,
      recoveries: recoveries + 1,
    }));

  render() {
    const { hasFailed, recoveries } = this.state;
    return hasFailed
      ? this.props.fallback(this.recover)
      : this.props.children(recoveries);
  }
}
