import { readCrashQueue, removeCrashReports, type CrashReport } from '../preferences/crashQueue';
import type { CrashSink } from './crashSink';
import { createUuid } from './identifiers';

export const DELIVERY_TIMEOUT_MS = 5000;
export const RECORDING_TIMEOUT_MS = 1000;
/** Keeps a full queue below the 2 MB that Android can read from one AsyncStorage key. */
const MAX_TEXT_LENGTH = 4000;

function rejectAfterTimeout<TResult>(promise: Promise<TResult>, timeoutMs: number): Promise<TResult> {
  return new Promise((resolve, reject) => {
    const timeoutId = setTimeout(
      () => reject(new Error(`CrashSink timed out after ${timeoutMs} ms`)),
      timeoutMs,
    );
    promise.then(resolve, reject).finally(() => clearTimeout(timeoutId));
  });
}

function createCrashReport(error: unknown): CrashReport {
  const stack = error instanceof Error ? (error.stack ?? '') : '';
  return {
    id: createUuid(),
    occurredAt: Date.now(),
    message: String(error).slice(0, MAX_TEXT_LENGTH),
    stack: stack.slice(0, MAX_TEXT_LENGTH),
  };
}

/** Never rejects. */
export async function reportCrash(sink: CrashSink, error: unknown): Promise<void> {
  try {
    await rejectAfterTimeout(sink.recordReport(createCrashReport(error)), RECORDING_TIMEOUT_MS);
  } catch {
    // Reporting this failure would use the sink that has just failed.
  }
}

/** Offers the queue to `sink` and removes only the reports that it confirms. Never rejects. */
export async function flushCrashQueue(sink: CrashSink): Promise<void> {
  try {
    const reports = await readCrashQueue();
    if (reports.length === 0) return;
    const deliveredIds = await rejectAfterTimeout(sink.deliverReports(reports), DELIVERY_TIMEOUT_MS);
    if (deliveredIds.length > 0) await removeCrashReports(deliveredIds);
  } catch {
    // The queue is unchanged, and the next launch offers it again.
  }
}

/** Reports uncaught errors to `sink`. Returns a function that restores the previous handler. */
export function installUncaughtErrorHandler(sink: CrashSink): () => void {
  const previousHandler = ErrorUtils.getGlobalHandler();
  // The previous handler terminates the process on a fatal error, so it runs after the report is stored.
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    void reportCrash(sink, error).then(() => previousHandler(error, isFatal));
  });
  return () => ErrorUtils.setGlobalHandler(previousHandler);
}
