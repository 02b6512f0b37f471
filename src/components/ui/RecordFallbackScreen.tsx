import FileExclamationPoint from 'lucide-react-native/icons/file-exclamation-point';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ComponentProps, ReactNode } from 'react';
import { Button } from './Button';
import { navigateBack, Screen } from './Screen';
import { QueryFallback, StateMessage } from './StateMessage';

const MESSAGES = {
  missing: { icon: SearchX, title: 'Record not found', message: 'It may have been deleted.' },
  unreadable: {
    icon: FileExclamationPoint,
    title: 'Unreadable record',
    message: 'It is damaged, or a newer version of Flutewise saved it. It has been kept as it is.',
  },
};

interface RecordFallbackScreenProps extends ComponentProps<typeof QueryFallback> {
  title: string;
  /** Undefined while `query` is loading or has failed. */
  reason: keyof typeof MESSAGES | undefined;
}

/** Replaces a screen whose record cannot be shown. */
export function RecordFallbackScreen({ title, reason, ...queryProps }: RecordFallbackScreenProps): ReactNode {
  return (
    <Screen title={title}>
      {reason ? (
        <StateMessage {...MESSAGES[reason]}>
          <Button label="Go back" variant="primary" testID="action-leave" onPress={navigateBack} />
        </StateMessage>
      ) : (
        <QueryFallback {...queryProps} />
      )}
    </Screen>
  );
}
