import { Mutex } from 'async-mutex';
import { z } from 'zod';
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

export function readCrashQueue(): Promise<CrashReport[]> {
  return readPreference(CRASH_QUEUE_KEY, z.array(crashReportSchema), []);
}

export function appendCrashReport(report: CrashReport): Promise<void> {
  return queueMutex.runExclusive(async () =>
    writePreference(CRASH_QUEUE_KEY, [...(await readCrashQueue()), report].slice(-MAX_REPORT_COUNT)),
  );
}
