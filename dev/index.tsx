import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { AppRoot } from '../src/AppRoot';
import type { Services } from '../src/store/services/services';
import { BrowserDatePicker } from './BrowserDatePicker';
import { BrowserDocumentPreview } from './BrowserDocumentPreview';
import { browserImageService } from './browserImageService';
import { browserPdfService } from './browserPdfService';
import { createFakeCrashSink } from './crashSink.fake';
import { openPreviewConnection } from './previewConnection';

const services: Services = {
  openConnection: openPreviewConnection,
  crashSink: createFakeCrashSink(),
  DatePicker: BrowserDatePicker,
  DocumentPreview: BrowserDocumentPreview,
  pdf: browserPdfService,
  images: browserImageService,
};

registerRootComponent(() => <AppRoot services={services} />);
