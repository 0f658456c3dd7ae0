import { registerRootComponent } from 'expo';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '../src/root/App';
import { createDevServices } from './createDevServices';
import { DevTools } from './DevTools';

const { services, serviceControls } = createDevServices();

/**
 * `SafeAreaProvider` gives the dev menu its insets. It must enclose the app: on Android it ignores
 * `pointerEvents`, so as an overlay it would receive every touch.
 */
function DevApp() {
  return (
    <SafeAreaProvider>
      <App services={services}>
        <DevTools serviceControls={serviceControls} />
      </App>
    </SafeAreaProvider>
  );
}

registerRootComponent(DevApp);
