import {
  type NavigationAction,
  type NavigationState,
  type Router,
} from '@react-navigation/native';
import {shallowEqual} from 'react-redux';

interface NavigatePayload {
  name: string;
  params?: object;
}

function changesTopRouteParams(
  state: NavigationState,
  action: NavigationAction,
): boolean {
  if (action.type !== 'NAVIGATE') {
    return false;
  }
  const {name, params = {}} = action.payload as NavigatePayload;
  const topRoute = state.routes[state.index];
  return (
    name !== 'Tabs' &&
    name === topRoute?.name &&
    !shallowEqual(params, topRoute.params ?? {})
  );
}

/**
 * Makes `navigate` push when it targets the top screen's name with other params. By default
 * the screen stays mounted, and shows the new record with the previous record's state.
 * `getId` would push too, but it also reorders routes, which the native stack cannot do.
 */
export function overrideStackRouter<
  State extends NavigationState,
  Action extends NavigationAction,
>(router: Router<State, Action>): Partial<Router<State, Action>> {
  return {
    getStateForAction: (state, action, options) =>
      router.getStateForAction(
        state,
        changesTopRouteParams(state, action)
          ? {...action, type: 'PUSH'}
          : action,
        options,
      ),
  };
}
