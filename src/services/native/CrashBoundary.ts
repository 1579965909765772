import {Component, type PropsWithChildren, type ReactNode} from 'react';

interface State {
  crashed: boolean;
}

/**
 * React Native turns a render error that no boundary catches into a native
 * exception, message and all, without asking the global handler. This
 * outermost boundary sends it through that handler like any other crash.
 */
export class CrashBoundary extends Component<PropsWithChildren, State> {
  state: State = {crashed: false};

  static getDerivedStateFromError(): State {
    return {crashed: true};
  }

  componentDidCatch(error: unknown): void {
    ErrorUtils.getGlobalHandler()(error, true);
  }

  render(): ReactNode {
    return this.state.crashed ? null : this.props.children;
  }
}
