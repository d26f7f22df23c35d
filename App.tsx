import {CrashView, ErrorBoundary} from './src/components/ErrorBoundary';
import {AppNavigator} from './src/navigation/AppNavigator';
import {AppProviders} from './src/navigation/AppProviders';
import type {PlatformServices} from './src/platform/types';
import {useServices} from './src/services/useServices';

interface AppProps {
  platformServices: PlatformServices;
}

export function App({platformServices}: AppProps) {
  const {status, restart} = useServices(platformServices);
  if (status === 'starting') {
    return null;
  }
  return (
    <AppProviders platformServices={platformServices}>
      {status === 'failed' ? (
        <CrashView onRetry={restart} />
      ) : (
        <ErrorBoundary>
          <AppNavigator />
        </ErrorBoundary>
      )}
    </AppProviders>
  );
}
