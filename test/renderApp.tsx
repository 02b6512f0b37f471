import { renderRouter } from 'expo-router/testing-library';
import { createFakeCrashSink } from '../dev/crashSink.fake';
import { AppProviders } from '../src/components/shell/AppProviders';
import { createSqlJsConnection } from './sqlJsConnection';

/** Renders the real routes at `initialUrl` on an in-memory SQLite database. */
export async function renderApp(initialUrl, serviceOverrides = {}) {
  const connection = await createSqlJsConnection();
  const services = {
    openConnection: async () => connection,
    crashSink: createFakeCrashSink(),
    ...serviceOverrides,
  };
  renderRouter('./src/app', {
    initialUrl,
    wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders>,
  });
  return { connection, services };
}
