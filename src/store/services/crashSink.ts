import { appendCrashReport, type CrashReport } from '../preferences/crashQueue';

export interface CrashSink {
  recordReport(report: CrashReport): Promise<void>;
  /** Resolves to the ids of the reports that reached a destination. */
  deliverReports(reports: readonly CrashReport[]): Promise<string[]>;
}

/** Queues reports on the device. It has no destination, so it confirms no delivery. */
export const deviceCrashSink: CrashSink = {
  recordReport: appendCrashReport,
  deliverReports: async () => [],
};
