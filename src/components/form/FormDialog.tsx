import { useState, type PropsWithChildren, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { SaveFailureNotice } from '../ui/Notice';
import { ScrollAreaContext } from '../ui/ScrollArea';
import { FieldRowContext } from './FieldRow';
import { Form } from './Form';
import { KeypadContext } from './keypadStore';
import type { LiveForm } from './useLiveForm';

interface FormDialogProps<TValues extends FieldValues, TOutput> extends PropsWithChildren {
  title: string;
  form: LiveForm<TValues, TOutput>;
  confirmLabel: string;
  secondaryAction?: ReactNode;
  /** The dialog closes when this resolves, and shows the failure when it rejects. */
  onSubmit: (output: TOutput) => Promise<void>;
  onClose: () => void;
}

/** A short form in a dialog. Its fields are detached from the keypad, row and scroll area of the screen behind. */
export function FormDialog<TValues extends FieldValues, TOutput>({
  title,
  form,
  confirmLabel,
  secondaryAction,
  onSubmit,
  onClose,
  children,
}: FormDialogProps<TValues, TOutput>): ReactNode {
  const [hasFailed, setHasFailed] = useState(false);
  const submitForm = (): Promise<void> =>
    form.submit((output) => onSubmit(output).then(onClose, () => setHasFailed(true)));
  return (
    <Dialog
      title={title}
      onClose={onClose}
      ignoresBackdrop
      actions={
        <>
          {hasFailed && <SaveFailureNotice />}
          <Button label={confirmLabel} variant="primary" testID="action-confirm" onPress={submitForm} />
          {secondaryAction}
        </>
      }
    >
      <KeypadContext value={null}>
        <ScrollAreaContext value={null}>
          <FieldRowContext value={null}>
            <Form form={form}>{children}</Form>
          </FieldRowContext>
        </ScrollAreaContext>
      </KeypadContext>
    </Dialog>
  );
}
