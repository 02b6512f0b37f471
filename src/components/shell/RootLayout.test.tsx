import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { createFakeCrashSink } from '../../../dev/crashSink.fake';
import { renderApp } from '../../../test/renderApp';
import { createSqlJsConnection } from '../../../test/sqlJsConnection';
import { cartonCalculator } from '../../store/domain/calculators/carton/carton';
import { appendCrashReport, readCrashQueue } from '../../store/preferences/crashQueue';
import { writeSettings } from '../../store/preferences/settingsStorage';
import { DELIVERY_TIMEOUT_MS } from '../../store/services/crashReporting';

const QUEUED_REPORT = { id: 'queued', occurredAt: 1, message: 'Error: Earlier crash', stack: '' };

const listReportedMessages = ({ crashSink }) => crashSink.reports.map((report) => report.message);

test('a failed open is shown and reported, and Retry opens the requested screen', async () => {
  const openConnection = jest.fn(createSqlJsConnection).mockRejectedValueOnce(new Error('Open failed'));
  const { services } = await renderApp('/history', { openConnection });
  await screen.findByText('Could not open your records');
  expect(listReportedMessages(services)).toEqual(['Error: Open failed']);

  fireEvent.press(screen.getByTestId('action-retry'));
  expect(await screen.findByText('No saved records')).toBeOnTheScreen();
});

test('a failed read of the settings writes nothing, and Retry loads the stored values', async () => {
  await writeSettings({ defaultMarginPct: '22' });
  AsyncStorage.multiSet.mockClear();
  await AsyncStorage.getItem.withImplementation(
    () => Promise.reject(new Error('Read failed')),
    async () => {
      await renderApp('/calculators/carton');
      await screen.findByText('Could not open your records');
    },
  );
  expect(AsyncStorage.multiSet).not.toHaveBeenCalled();
  fireEvent.press(screen.getByTestId('action-retry'));
  expect(await screen.findByTestId('field-marginPct')).toHaveDisplayValue('22');
});

test('a render error is reported, and the boundary leads to the hub', async () => {
  const spies = [
    jest.spyOn(console, 'error').mockImplementation(() => {}),
    jest.spyOn(cartonCalculator, 'calculateResult').mockImplementation(() => {
      throw new Error('Render failed');
    }),
  ];
  const { services } = await renderApp('/calculators/carton');
  await screen.findByText('Something went wrong');
  expect(listReportedMessages(services)).toEqual(['Error: Render failed']);

  fireEvent.press(screen.getByTestId('action-leave'));
  expect(await screen.findByTestId('action-open-carton')).toBeOnTheScreen();
  spies.forEach((spy) => spy.mockRestore());
});

test('an uncaught error reaches the injected sink', async () => {
  const originalHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler(() => {});
  const { services } = await renderApp('/history');
  await screen.findByText('No saved records');
  ErrorUtils.reportError(new Error('Uncaught'));
  expect(listReportedMessages(services)).toEqual(['Error: Uncaught']);
  screen.unmount();
  ErrorUtils.setGlobalHandler(originalHandler);
});

test('launch flushes the crash queue', async () => {
  await appendCrashReport(QUEUED_REPORT);
  const { services } = await renderApp('/history');
  await screen.findByText('No saved records');
  await waitFor(async () => expect(await readCrashQueue()).toEqual([]));
  expect(services.crashSink.reports).toEqual([QUEUED_REPORT]);
});

test.each(['timeout', 'refuse'])(
  'a sink in mode %s neither delays launch nor changes the queue',
  async (mode) => {
    await appendCrashReport(QUEUED_REPORT);
    await renderApp('/history', { crashSink: createFakeCrashSink(mode) });
    await screen.findByText('No saved records', {}, { timeout: DELIVERY_TIMEOUT_MS / 2 });
    expect(await readCrashQueue()).toEqual([QUEUED_REPORT]);
  },
);
