import {Component, type ContextType, type ReactNode} from 'react';

import {Button} from 'components/Button';
import {EmptyState} from 'components/EmptyState';
import {t} from 'i18n';
import {ServicesContext} from 'services';

interface Props {
  /** Leaves the screen, where there is one to go back to. */
  onBack?(): void;
  children: ReactNode;
}

interface State {
  hasFailed: boolean;
}

export class ErrorBoundary extends Component<Props, State> {
  static contextType = ServicesContext;

  state: State = {hasFailed: false};

  static getDerivedStateFromError(): State {
    return {hasFailed: true};
  }

  componentDidCatch(error: unknown): void {
    const services = this.context as ContextType<typeof ServicesContext>;
    services?.crashReporter.report('render', error);
  }

  render(): ReactNode {
    const {children, onBack} = this.props;
    if (!this.state.hasFailed) {
      return children;
    }
    return (
      <EmptyState
        icon="triangle-alert"
        title={t('common.screenFault.title')}
        message={t('common.screenFault.message')}>
        <Button
          kind="main"
          label={t('common.retry')}
          onPress={() => this.setState({hasFailed: false})}
        />
        {onBack && <Button label={t('common.back')} onPress={onBack} />}
      </EmptyState>
    );
  }
}
