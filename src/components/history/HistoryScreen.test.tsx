import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { AppState } from 'react-native';
import { saveSampleRecords } from '../../../dev/sampleRecords';
import { renderApp } from '../../../test/renderApp';
import { createSqlJsConnection } from '../../../test/sqlJsConnection';
import { openDatabase } from '../../store/database/database';

// Under the worklets mock, Swipeable's gesture callbacks are not all worklets, and every row logs that.
const logError = console.error;
jest.spyOn(console, 'error').mockImplementation((message, ...details) => {
  if (!String(message).includes('Some of the callbacks in the gesture are worklets'))
    logError(message, ...details);
});

async function renderHistory() {
  const connection = await createSqlJsConnection();
  await saveSampleRecords(await openDatabase(connection), 2, { endTime: new Date().setHours(12) });
  await renderApp('/history', { openConnection: async () => connection });
  await screen.findAllByTestId('row-record');
  return connection;
}

test('a screen reader can delete a record through its labelled button', async () => {
  const connection = await renderHistory();
  fireEvent.press(screen.getByRole('button', { name: 'Delete quotation Q-0001' }));
  fireEvent.press(screen.getByTestId('action-confirm'));
  await waitFor(() => expect(screen.getAllByTestId('row-record')).toHaveLength(1));
  expect(await connection.getAllAsync('SELECT id FROM quotations')).toEqual([]);
});

test('a save reads no History page until the tab is visible again', async () => {
  const connection = await renderHistory();
  fireEvent.press(screen.getByText('301 × 300 × 250 mm'));
  fireEvent.changeText(await screen.findByTestId('field-length'), '555');
  const selectSpy = jest.spyOn(connection, 'getAllAsync');
  fireEvent.press(screen.getByTestId('action-save'));
  fireEvent.press(await screen.findByTestId('action-confirm'));
  await screen.findByText('Updated in History');
  expect(selectSpy.mock.calls.filter(([sql]) => sql.includes('UNION ALL'))).toEqual([]);

  fireEvent.press(screen.getByTestId('action-back'));
  expect(await screen.findByText('555 × 300 × 250 mm')).toBeOnTheScreen();
});

test('"Today" becomes "Yesterday" when the app resumes on the next day', async () => {
  await renderHistory();
  expect(screen.getByTestId('heading-day')).toHaveTextContent('Today');
  jest.setSystemTime(new Date().setHours(36));
  act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')));
  expect(screen.getByTestId('heading-day')).toHaveTextContent('Yesterday');
});
