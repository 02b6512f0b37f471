import type { CrashReport } from '../src/store/preferences/crashQueue';
import type { CrashSink } from '../src/store/services/crashSink';

export type FakeCrashSinkMode = 'succeed' | 'timeout' | 'refuse';

export interface FakeCrashSink extends CrashSink {
  mode: FakeCrashSinkMode;
  reports: CrashReport[];
}

/** Records reports in memory. `mode` decides the outcome of a delivery. */
export function createFakeCrashSink(mode: FakeCrashSinkMode = 'succeed'): FakeCrashSink {
  const sink: FakeCrashSink = {
    mode,
    reports: [],
    async recordReport(report) {
      sink.reports.push(report);
    },
    async deliverReports(reports) {
      if (sink.mode === 'refuse') throw new Error(`Fake crash sink refused ${reports.length} reports`);
      if (sink.mode === 'timeout') return new Promise(() => {});
      sink.reports.push(...reports);
      return reports.map((report) => report.id);
    },
  };
  return sink;
}
