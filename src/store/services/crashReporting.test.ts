import AsyncStorage from '@react-native-async-storage/async-storage';
import range from 'lodash/range';
import { createFakeCrashSink } from '../../../dev/crashSink.fake';
import { readCrashQueue } from '../preferences/crashQueue';
import {
  DELIVERY_TIMEOUT_MS,
  flushCrashQueue,
  installUncaughtErrorHandler,
  RECORDING_TIMEOUT_MS,
  reportCrash,
} from './crashReporting';
import { deviceCrashSink } from './crashSink';

const listQueuedMessages = async () => (await readCrashQueue()).map((report) => report.message);
const queueReports = (messages) =>
  Promise.all(messages.map((message) => reportCrash(deviceCrashSink, message)));

beforeEach(() => jest.useFakeTimers());

describe('the device sink', () => {
  test('keeps the latest 50 of many concurrent reports', async () => {
    await queueReports(range(60).map(String));
    expect(await listQueuedMessages()).toEqual(range(10, 60).map(String));
  });

  test('limits the size of a report', async () => {
    await queueReports([new Error('x'.repeat(1_000_000))]);
    const [{ message, stack }] = await readCrashQueue();
    expect([message.length, stack.length]).toEqual([4000, 4000]);
  });

  test('keeps the valid reports beside an invalid one', async () => {
    await queueReports(['first']);
    await AsyncStorage.setItem('crashQueue', JSON.stringify([...(await readCrashQueue()), { id: 7 }]));
    await queueReports(['second']);
    expect(await listQueuedMessages()).toEqual(['first', 'second']);
  });

  test('does not overwrite a queue that it could not read', async () => {
    await queueReports(['first']);
    AsyncStorage.getItem.mockRejectedValueOnce(new Error('Read failed'));
    await queueReports(['second']);
    expect(await listQueuedMessages()).toEqual(['first']);
  });
});

describe('flushCrashQueue', () => {
  beforeEach(() => queueReports(['first', 'second']));

  test('empties the queue when the sink succeeds', async () => {
    const sink = createFakeCrashSink('succeed');
    await flushCrashQueue(sink);
    expect(sink.reports.map((report) => report.message)).toEqual(['first', 'second']);
    expect(await listQueuedMessages()).toEqual([]);
  });

  test.each([
    ['refuses', createFakeCrashSink('refuse')],
    ['times out', createFakeCrashSink('timeout')],
    ['is the device sink', deviceCrashSink],
  ])('writes nothing when the sink %s, and offers the queue again', async (_label, sink) => {
    AsyncStorage.setItem.mockClear();
    await Promise.all([flushCrashQueue(sink), jest.advanceTimersByTimeAsync(DELIVERY_TIMEOUT_MS)]);
    expect(AsyncStorage.setItem).not.toHaveBeenCalled();

    const nextSink = createFakeCrashSink('succeed');
    await flushCrashQueue(nextSink);
    expect(nextSink.reports).toHaveLength(2);
  });

  test('keeps unconfirmed reports and those recorded during the delivery', async () => {
    await flushCrashQueue({
      async deliverReports([firstReport]) {
        await queueReports(['third']);
        return [firstReport.id];
      },
    });
    expect(await listQueuedMessages()).toEqual(['second', 'third']);
  });
});

describe('an uncaught error', () => {
  const originalHandler = ErrorUtils.getGlobalHandler();
  afterEach(() => ErrorUtils.setGlobalHandler(originalHandler));

  function raiseFatalError(sink, error) {
    const previousHandler = jest.fn(listQueuedMessages);
    ErrorUtils.setGlobalHandler(previousHandler);
    const uninstallHandler = installUncaughtErrorHandler(sink);
    ErrorUtils.reportFatalError(error);
    uninstallHandler();
    expect(ErrorUtils.getGlobalHandler()).toBe(previousHandler);
    return previousHandler;
  }

  test('is stored before the previous handler terminates the app', async () => {
    const error = new TypeError('Invalid layer');
    const previousHandler = raiseFatalError(deviceCrashSink, error);
    await jest.advanceTimersByTimeAsync(0);
    expect(previousHandler).toHaveBeenCalledWith(error, true);
    expect(await previousHandler.mock.results[0].value).toEqual(['TypeError: Invalid layer']);
  });

  test('reaches the previous handler when recording times out', async () => {
    const previousHandler = raiseFatalError({ recordReport: () => new Promise(() => {}) }, null);
    await jest.advanceTimersByTimeAsync(RECORDING_TIMEOUT_MS);
    expect(previousHandler).toHaveBeenCalledWith(null, true);
  });
});
