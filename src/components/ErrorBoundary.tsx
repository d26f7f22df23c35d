import {Component, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {ErrorState} from './ErrorState';
import {Screen} from './Screen';

interface ErrorBoundaryProps {
  children: ReactNode;
}

/** Replaces children that throw while rendering with a screen that can retry. */
export class ErrorBoundary extends Component<
  ErrorBoundaryProps,
  {hasError: boolean}
> {
  state = {hasError: false};

  static getDerivedStateFromError() {
    return {hasError: true};
  }

  render() {
    return this.state.hasError ? (
      <CrashView onRetry={() => this.setState({hasError: false})} />
    ) : (
      this.props.children
    );
  }
}

export function CrashView({onRetry}: {onRetry: () => void}) {
  const {t} = useTranslation('app');
  return (
    <Screen>
      <ErrorState
        icon="alert-circle-outline"
        title={t('crash.title')}
        message={t('crash.message')}
        onRetry={onRetry}
      />
    </Screen>
  );
}
