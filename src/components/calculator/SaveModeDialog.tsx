import type { ReactNode } from 'react';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { Text } from '../ui/Text';

interface SaveModeDialogProps {
  onChoose: (mode: 'update' | 'new') => void;
  onClose: () => void;
}

export function SaveModeDialog({ onChoose, onClose }: SaveModeDialogProps): ReactNode {
  return (
    <Dialog
      title="Save changes"
      onClose={onClose}
      actions={
        <>
          <Button
            label="Update"
            variant="primary"
            testID="action-confirm"
            onPress={() => onChoose('update')}
          />
          <Button label="Save as new" testID="action-saveAsNew" onPress={() => onChoose('new')} />
        </>
      }
    >
      <Text color="textMuted">Update replaces the saved record. Save as new keeps both.</Text>
    </Dialog>
  );
}
