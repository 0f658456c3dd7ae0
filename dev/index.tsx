import { registerRootComponent } from 'expo';

import { App } from '../src/root/App';
import { createDevServices } from './createDevServices';
import { DevTools } from './DevTools';

const { services, serviceControls } = createDevServices();

function DevApp() {
  return (
    <App services={services}>
      <DevTools serviceControls={serviceControls} />
    </App>
  );
}

registerRootComponent(DevApp);
