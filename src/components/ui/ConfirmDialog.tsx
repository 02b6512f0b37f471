import type { ReactNode } from 'react';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { Notice } from './Notice';
import { Text } from './Text';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** Shown when the confirmed action failed; the dialog stays open for another attempt. */
  failureMessage?: string;
  onConfirm: () => void;
  onClose: () => void;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  failureMessage,
  onConfirm,
  onClose,
}: ConfirmDialogProps): ReactNode {
  return (
    <Dialog
      title={title}
      onClose={onClose}
      actions={
        <>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'destructive' : 'primary'}
            testID="action-confirm"
            onPress={onConfirm}
          />
          <Button label={cancelLabel} testID="action-cancel" onPress={onClose} />
        </>
      }
    >
      <Text color="textMuted">{message}</Text>
      {failureMessage ? <Notice tone="error" testID="error-confirm" message={failureMessage} /> : null}
    </Dialog>
  );
}
