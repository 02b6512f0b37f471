import { DeviceDatePicker } from './DeviceDatePicker';
import { deviceCrashSink } from './crashSink';
import type { Services } from './services';
import { openSqliteConnection } from './sqliteConnection';

export const deviceServices: Services = {
  openConnection: openSqliteConnection,
  crashSink: deviceCrashSink,
  DatePicker: DeviceDatePicker,
};
