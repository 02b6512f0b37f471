import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { AppProviders } from './components/shell/AppProviders';
import type { Services } from './store/services/services';

void preventAutoHideAsync();

const routeContext = require.context('./app', true, /\.tsx$/);

export function AppRoot({ services }: { services: Services }): ReactNode {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}
