import FileExclamationPoint from 'lucide-react-native/icons/file-exclamation-point';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { Button } from './Button';
import { navigateBack } from './Screen';
import { StateMessage } from './StateMessage';

const MESSAGES = {
  missing: { icon: SearchX, title: 'Record not found', message: 'It may have been deleted.' },
  unreadable: {
    icon: FileExclamationPoint,
    title: 'Unreadable record',
    message: 'It is damaged, or a newer version of Flutewise saved it. It has been kept as it is.',
  },
};

/** The body of a screen whose record cannot be shown. */
export function UnavailableRecord({ reason }: { reason: keyof typeof MESSAGES }): ReactNode {
  return (
    <StateMessage {...MESSAGES[reason]}>
      <Button label="Go back" variant="primary" testID="action-leave" onPress={navigateBack} />
    </StateMessage>
  );
}
