import {useState} from 'react';
import {AppRegistry} from 'react-native';

import {App} from './App';
import {name as appName} from './app.json';
import {createNativeServices} from './src/platform/native/nativeServices';
import {listenForNotificationPresses} from './src/platform/native/pushGateway';

/** MainActivity and SceneDelegate pass the build configuration as props. */
function PhoneApp(buildConfiguration) {
  const [platformServices] = useState(() =>
    createNativeServices(buildConfiguration),
  );
  return <App platformServices={platformServices} />;
}

listenForNotificationPresses();
AppRegistry.registerComponent(appName, () => PhoneApp);
