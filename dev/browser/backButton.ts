import {BackHandler} from 'react-native';

type BackListener = Parameters<typeof BackHandler.addEventListener>[1];

let listeners: BackListener[] = [];

/** react-native-web's `BackHandler` only logs an error. */
export function simulateBackButton(): void {
  BackHandler.addEventListener = (_eventName, listener) => {
    listeners = [listener, ...listeners];
    return {
      remove() {
        listeners = listeners.filter(other => other !== listener);
      },
    };
  };
}

/** Calls the listeners, newest first, until one handles the press. */
export function pressBackButton(): void {
  const event = {type: 'hardwareBackPress', timeStamp: Date.now()};
  if (!listeners.some(listener => listener(event))) {
    history.back();
  }
}
