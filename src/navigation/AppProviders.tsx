import {QueryClientProvider} from '@tanstack/react-query';
import type {ReactNode} from 'react';
import {StatusBar, StyleSheet, useColorScheme} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider as StoreProvider} from 'react-redux';

import {ConfirmProvider} from '../components/ConfirmDialog';
import {ToastProvider} from '../components/Toast';
import {PlatformProvider} from '../platform/PlatformContext';
import type {PlatformServices} from '../platform/types';
import {queryClient} from '../services/queryClient';
import {useAccountRefetch} from '../services/useAccountRefetch';
import {useAppSelector} from '../store/hooks';
import {store} from '../store/store';
import {ThemeProvider} from '../theme/ThemeProvider';

interface AppProvidersProps {
  platformServices: PlatformServices;
  children: ReactNode;
}

export function AppProviders({platformServices, children}: AppProvidersProps) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <PlatformProvider services={platformServices}>
        <StoreProvider store={store}>
          <QueryClientProvider client={queryClient}>
            <SafeAreaProvider>
              <KeyboardProvider>
                <PreferredThemeProvider>
                  <ToastProvider>
                    <ConfirmProvider>
                      <AccountRefetcher>{children}</AccountRefetcher>
                    </ConfirmProvider>
                  </ToastProvider>
                </PreferredThemeProvider>
              </KeyboardProvider>
            </SafeAreaProvider>
          </QueryClientProvider>
        </StoreProvider>
      </PlatformProvider>
    </GestureHandlerRootView>
  );
}

function AccountRefetcher({children}: {children: ReactNode}) {
  useAccountRefetch();
  return children;
}

function PreferredThemeProvider({children}: {children: ReactNode}) {
  const preference = useAppSelector(state => state.preferences.theme);
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const scheme = preference === 'system' ? systemScheme : preference;
  return (
    <ThemeProvider scheme={scheme}>
      <StatusBar
        barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'}
      />
      {children}
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({root: {flex: 1}});
