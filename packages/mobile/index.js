// The phone's entry point. MainActivity and AppDelegate pass the build's
// settings as the root component's initial props.

import 'react-native-get-random-values';
import { createElement, useState } from 'react';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import App from './src/App';
import { createNativeDevice } from './src/native/createNativeDevice';

function Root({ apiUrl, sentryDsn, hasMapsKey }) {
  const [device] = useState(() =>
    createNativeDevice({ sentryDsn, hasMapsKey })
  );
  return createElement(App, { device, apiUrl });
}

AppRegistry.registerComponent(appName, () => Root);
