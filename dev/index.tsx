import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { AppRoot } from '../src/AppRoot';
import type { Services } from '../src/store/services/services';
import { BrowserDatePicker } from './BrowserDatePicker';
import { createFakeCrashSink } from './crashSink.fake';
import { openPreviewConnection } from './previewConnection';

const services: Services = {
  openConnection: openPreviewConnection,
  crashSink: createFakeCrashSink(),
  DatePicker: BrowserDatePicker,
};

registerRootComponent(() => <AppRoot services={services} />);
