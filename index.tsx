import { registerRootComponent } from 'expo';

import { createDeviceServices } from './src/device/createDeviceServices';
import { App } from './src/root/App';
import { ProBanner } from './src/ui/ads/ProBanner';

const services = { ...createDeviceServices(), AdSlot: ProBanner };

function ProductionApp() {
  return <App services={services} />;
}

registerRootComponent(ProductionApp);
