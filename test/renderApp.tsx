import { renderRouter, screen } from 'expo-router/testing-library';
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

/** Returns the test ids of the inputs that `runEdit` renders. A render gives the host element a new props object. */
export function listRenderedInputs(runEdit) {
  const listInputProps = () => screen.getAllByTestId(/^field-/).map((input) => input.props);
  const previousProps = listInputProps();
  runEdit();
  return listInputProps()
    .filter((props) => !previousProps.includes(props))
    .map((props) => props.testID);
}
