import {Component, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {ErrorState} from './ErrorState';
import {Screen} from './Screen';

interface ErrorBoundaryProps {
  children: ReactNode;
  /** Adds a back button, for a screen that would fail again. */
  onBack?: () => void;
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
      <CrashView
        onRetry={() => this.setState({hasError: false})}
        onBack={this.props.onBack}
      />
    ) : (
      this.props.children
    );
  }
}

interface CrashViewProps {
  onRetry: () => void;
  onBack?: () => void;
}

export function CrashView({onRetry, onBack}: CrashViewProps) {
  const {t} = useTranslation('app');
  return (
    <Screen title={onBack && ''} onBack={onBack}>
      <ErrorState
        icon="alert-circle-outline"
        title={t('crash.title')}
        message={t('crash.message')}
        onRetry={onRetry}
      />
    </Screen>
  );
}
