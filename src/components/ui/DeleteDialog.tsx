import { useState, type ReactNode } from 'react';
import { ConfirmDialog } from './ConfirmDialog';
import { showSnackbar } from './Snackbar';

interface DeleteDialogProps {
  /** The name of what is deleted. */
  subject: string;
  message: string;
  /** The dialog closes when this resolves, and shows the failure when it rejects. */
  onDelete: () => Promise<void>;
  onClose: () => void;
}

export function DeleteDialog({ subject, message, onDelete, onClose }: DeleteDialogProps): ReactNode {
  const [hasFailed, setHasFailed] = useState(false);

  function confirmDeletion(): void {
    showSnackbar('Deleted');
    onClose();
  }

  return (
    <ConfirmDialog
      title={`Delete ${subject}?`}
      message={message}
      confirmLabel="Delete"
      isDestructive
      failureMessage={hasFailed ? 'Could not delete. Try again.' : undefined}
      onConfirm={() => onDelete().then(confirmDeletion, () => setHasFailed(true))}
      onClose={onClose}
    />
  );
}
