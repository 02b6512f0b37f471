import { router } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { PropsWithChildren, ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { View } from 'react-native';
import { reportCrash } from '../../store/services/crashReporting';
import { useServices } from '../../store/services/services';
import { Button } from '../ui/Button';
import { StateMessage } from '../ui/StateMessage';
import { useColors } from '../ui/theme';

function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  return (
    <View style={{ flex: 1, backgroundColor: useColors().background }}>
      <StateMessage
        icon={TriangleAlert}
        title="Something went wrong"
        message="This screen had to close. Your saved records are safe."
      >
        <Button
          label="Go to calculators"
          variant="primary"
          testID="action-leave"
          onPress={() => resetErrorBoundary()}
        />
      </StateMessage>
    </View>
  );
}

/** Reports a render error, and restarts navigation at the hub so that the failed screen does not render again. */
export function RootErrorBoundary({ children }: PropsWithChildren): ReactNode {
  const { crashSink } = useServices();
  return (
    <ErrorBoundary
      FallbackComponent={CrashScreen}
      onError={(error) => void reportCrash(crashSink, error)}
      onReset={() => router.replace('/')}
    >
      {children}
    </ErrorBoundary>
  );
}
