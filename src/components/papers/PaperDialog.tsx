import { useMemo, type ReactNode } from 'react';
import { createPaperSchema, type Paper, type PaperValues } from '../../store/domain/paper';
import { useSavePaper } from '../../store/queries/paperQueries';
import { createTextId } from '../../store/services/identifiers';
import { DecimalField, MoneyField } from '../form/DecimalField';
import { FieldRow } from '../form/FieldRow';
import { FormDialog } from '../form/FormDialog';
import { TextField } from '../form/TextField';
import { useLiveForm } from '../form/useLiveForm';
import { showSnackbar } from '../ui/Snackbar';
import { useFormatter } from '../ui/formatterContext';

interface PaperDialogProps {
  /** A listed paper to edit, or the starting values of a new one. */
  paper: PaperValues & { id?: string };
  secondaryAction?: ReactNode;
  onSaved?: (paper: Paper) => void;
  onClose: () => void;
}

export function PaperDialog({ paper, secondaryAction, onSaved, onClose }: PaperDialogProps): ReactNode {
  const { numberFormat } = useFormatter();
  const schema = useMemo(() => createPaperSchema(numberFormat), [numberFormat]);
  const form = useLiveForm({ schema, defaultValues: paper });
  const savePaper = useSavePaper();

  async function submitPaper(values: PaperValues): Promise<void> {
    const savedPaper = { ...values, id: paper.id ?? createTextId(), updatedAt: Date.now() };
    await savePaper.mutateAsync(savedPaper);
    showSnackbar('Paper saved');
    onSaved?.(savedPaper);
  }

  return (
    <FormDialog
      title={paper.id ? 'Edit paper' : 'New paper'}
      form={form}
      confirmLabel="Save paper"
      secondaryAction={secondaryAction}
      onSubmit={submitPaper}
      onClose={onClose}
    >
      <TextField name="name" testName="paper.name" label="Name" autoCapitalize="words" />
      <FieldRow>
        <DecimalField name="gsm" testName="paper.gsm" label="GSM" unitLabel="GSM" minWidth={88} />
        <DecimalField
          name="burstFactor"
          testName="paper.burstFactor"
          label="BF (optional)"
          unitLabel="BF"
          minWidth={88}
        />
        <MoneyField name="ratePerKg" testName="paper.ratePerKg" label="Rate" per="kg" minWidth={112} />
      </FieldRow>
    </FormDialog>
  );
}
