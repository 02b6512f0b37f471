import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { createQueryClient } from '../../store/queries/queryClient';
import {
  flushCrashQueue,
  installUncaughtErrorHandler,
  reportCrash,
} from '../../store/services/crashReporting';
import { ServicesContext, type Services } from '../../store/services/services';

export function AppProviders({ services, children }: PropsWithChildren<{ services: Services }>): ReactNode {
  const { crashSink } = services;
  const [queryClient] = useState(() => createQueryClient((error) => void reportCrash(crashSink, error)));
  useEffect(() => installUncaughtErrorHandler(crashSink), [crashSink]);
  useEffect(() => void flushCrashQueue(crashSink), [crashSink]);
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <GestureHandlerRootView>
          <KeyboardProvider>{children}</KeyboardProvider>
        </GestureHandlerRootView>
      </QueryClientProvider>
    </ServicesContext>
  );
}
