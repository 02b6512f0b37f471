import DatabaseZap from 'lucide-react-native/icons/database-zap';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../ui/Button';
import { StateMessage } from '../ui/StateMessage';
import { useColors } from '../ui/theme';

export function StorageFailureScreen({
  isNewerVersion,
  onRetry,
}: {
  isNewerVersion: boolean;
  onRetry: () => void;
}): ReactNode {
  const advice = isNewerVersion
    ? 'A newer version of Flutewise saved them. Update the app to open them.'
    : 'Check that the phone has free storage, then try again.';
  return (
    <View style={{ flex: 1, backgroundColor: useColors().background }}>
      <StateMessage
        icon={DatabaseZap}
        title="Could not open your records"
        message={`${advice} Nothing has been deleted.`}
      >
        <Button label="Retry" variant="primary" testID="action-retry" onPress={onRetry} />
      </StateMessage>
    </View>
  );
}
