import { DeviceDatePicker } from './DeviceDatePicker';
import { DeviceDocumentPreview } from './DeviceDocumentPreview';
import { deviceCrashSink } from './crashSink';
import { deviceImageService } from './imageService';
import { devicePdfService } from './pdfService';
import type { Services } from './services';
import { openSqliteConnection } from './sqliteConnection';

export const deviceServices: Services = {
  openConnection: openSqliteConnection,
  crashSink: deviceCrashSink,
  DatePicker: DeviceDatePicker,
  DocumentPreview: DeviceDocumentPreview,
  pdf: devicePdfService,
  images: deviceImageService,
};
