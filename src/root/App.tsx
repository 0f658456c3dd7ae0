import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

import type { Services } from '../services/services';
import { AppProviders } from './AppProviders';

const routeContext = require.context('../app', true, /\.tsx$/);

interface AppProps {
  services: Services;
  /** Rendered above the screens, with access to the stores. */
  children?: ReactNode;
}

export function App({ services, children }: AppProps) {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routeContext} />
      {children}
    </AppProviders>
  );
}
