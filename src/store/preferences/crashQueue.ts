import { Mutex } from 'async-mutex';
import { z } from 'zod';
import { parseReadableRows } from '../domain/storedText';
import { readPreference, writePreference } from './preferenceStorage';

const CRASH_QUEUE_KEY = 'crashQueue';
const MAX_REPORT_COUNT = 50;

const crashReportSchema = z.object({
  id: z.string(),
  occurredAt: z.number(),
  message: z.string(),
  stack: z.string(),
});
export type CrashReport = z.infer<typeof crashReportSchema>;

const queueMutex = new Mutex();

/** Returns the queued reports, oldest first. */
export async function readCrashQueue(): Promise<CrashReport[]> {
  return parseReadableRows(
    crashReportSchema,
    await readPreference(CRASH_QUEUE_KEY, z.array(z.unknown()), []),
  );
}

function updateCrashQueue(updateReports: (reports: CrashReport[]) => CrashReport[]): Promise<void> {
  return queueMutex.runExclusive(async () =>
    writePreference(CRASH_QUEUE_KEY, updateReports(await readCrashQueue())),
  );
}

export function appendCrashReport(report: CrashReport): Promise<void> {
  return updateCrashQueue((reports) => [...reports, report].slice(-MAX_REPORT_COUNT));
}

export function removeCrashReports(ids: readonly string[]): Promise<void> {
  return updateCrashQueue((reports) => reports.filter((report) => !ids.includes(report.id)));
}
