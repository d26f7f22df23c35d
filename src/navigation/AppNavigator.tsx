import {
  DefaultTheme,
  NavigationContainer,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useMemo, type ReactElement} from 'react';

import {ErrorBoundary} from '../components/ErrorBoundary';
import {usePlatform} from '../platform/PlatformContext';
import {useAppSelector} from '../store/hooks';
import type {Theme} from '../theme/theme';
import {useTheme} from '../theme/ThemeProvider';
import {createLinkingOptions} from './linking';
import {RoleGate} from './RoleGate';
import type {StackParamList} from './routeParams';
import {stackRoutes} from './routeTable';
import {backgroundComponents} from './screens';
import {SessionBoundary} from './SessionBoundary';
import {overrideStackRouter} from './stackRouter';
import {TabNavigator} from './TabNavigator';

const Stack = createNativeStackNavigator<StackParamList>();

function buildNavigationTheme({scheme, colors}: Theme): NavigationTheme {
  return {
    dark: scheme === 'dark',
    fonts: DefaultTheme.fonts,
    colors: {
      primary: colors.accent,
      background: colors.background,
      card: colors.background,
      text: colors.text,
      border: colors.border,
      notification: colors.warning,
    },
  };
}

interface ScreenLayoutProps {
  children: ReactElement;
  route: {name: string};
  navigation: {goBack: () => void};
}

function renderScreenLayout({children, route, navigation}: ScreenLayoutProps) {
  const isRoot = route.name === 'Tabs' || route.name === 'Onboarding';
  const role = stackRoutes.find(({name}) => name === route.name)?.requiredRole;
  const screen = role ? <RoleGate role={role}>{children}</RoleGate> : children;
  // The sign-in screen is still in use when the account changes.
  const isKeptMounted = isRoot || route.name === 'SignIn';
  return (
    <ErrorBoundary onBack={isRoot ? undefined : navigation.goBack}>
      {isKeptMounted ? screen : <SessionBoundary>{screen}</SessionBoundary>}
    </ErrorBoundary>
  );
}

export function AppNavigator() {
  const theme = useTheme();
  const platform = usePlatform();
  const navigationTheme = useMemo(() => buildNavigationTheme(theme), [theme]);
  const linking = useMemo(() => createLinkingOptions(platform), [platform]);
  const isOnboardingComplete = useAppSelector(
    state => state.preferences.isOnboardingComplete,
  );

  return (
    <NavigationContainer
      theme={navigationTheme}
      linking={linking}
      documentTitle={{enabled: false}}>
      <Stack.Navigator
        // A launch link overrides it, so a table code opens before onboarding.
        initialRouteName={isOnboardingComplete ? 'Tabs' : 'Onboarding'}
        UNSTABLE_router={overrideStackRouter}
        screenLayout={renderScreenLayout}
        screenOptions={{headerShown: false}}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {stackRoutes.map(({name, getComponent, options}) => (
          <Stack.Screen
            key={name}
            name={name}
            getComponent={getComponent}
            options={options}
          />
        ))}
      </Stack.Navigator>
      {backgroundComponents.map((BackgroundComponent, index) => (
        <BackgroundComponent key={index} />
      ))}
    </NavigationContainer>
  );
}
