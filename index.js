import { AppRegistry } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { name as appName } from './app.json';
import { App } from './src/app/App';
import { createAppRuntime } from './src/app/createAppRuntime';
import { createServerServices } from './src/app/createServerServices';
import { getApiUrl } from './src/platform/config';
import { createPhoneServices } from './src/platform/createPhoneServices';

// Created at module level, because a background launch runs this file without mounting Root.
const runtime = createAppRuntime({
  ...createPhoneServices(),
  ...createServerServices(getApiUrl()),
});

function Root() {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <App runtime={runtime} />
    </SafeAreaProvider>
  );
}

AppRegistry.registerComponent(appName, () => Root);
