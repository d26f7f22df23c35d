import {
  createNavigationContainerRef,
  NavigationContainer,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {render} from '@testing-library/react-native';
import type {ReactElement} from 'react';

import {AppProviders} from '../src/navigation/AppProviders';
import {stackRoutes} from '../src/navigation/routeTable';
import {startTestServices, type TestServicesOptions} from './testServices';

const Stack = createNativeStackNavigator();

/** Renders `element` as the first screen of a stack that has every feature's routes. */
export async function renderWithProviders(
  element: ReactElement,
  options?: TestServicesOptions,
) {
  const services = await startTestServices(options);
  const navigation = createNavigationContainerRef();
  await render(
    <AppProviders platformServices={services.platform}>
      <NavigationContainer ref={navigation}>
        <Stack.Navigator screenOptions={{headerShown: false}}>
          <Stack.Screen name="Tabs">{() => element}</Stack.Screen>
          {stackRoutes.map(({name, getComponent}) => (
            <Stack.Screen key={name} name={name} getComponent={getComponent} />
          ))}
        </Stack.Navigator>
      </NavigationContainer>
    </AppProviders>,
  );
  return {...services, navigation};
}
