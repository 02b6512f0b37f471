import { useState, type ReactNode } from 'react';
import { getActiveLayers, type BoardValues } from '../../store/domain/board';
import { createPresetNameSchema, type BoardPreset } from '../../store/domain/boardPreset';
import { useSaveBoardPreset } from '../../store/queries/boardPresetQueries';
import { createTextId } from '../../store/services/identifiers';
import { FormDialog } from '../form/FormDialog';
import { TextField } from '../form/TextField';
import { useLiveForm } from '../form/useLiveForm';
import { showSnackbar } from '../ui/Snackbar';
import { useFormatter } from '../ui/formatterContext';

interface SavePresetDialogProps {
  board: BoardValues;
  presets: readonly BoardPreset[];
  onClose: () => void;
}

export function SavePresetDialog({ board, presets, onClose }: SavePresetDialogProps): ReactNode {
  const { numberFormat } = useFormatter();
  const [schema] = useState(() => createPresetNameSchema(numberFormat, presets));
  const form = useLiveForm({ schema, defaultValues: { name: '' } });
  const savePreset = useSaveBoardPreset();

  async function submitPreset({ name }: { name: string }): Promise<void> {
    await savePreset.mutateAsync({
      id: createTextId(),
      name,
      ply: board.ply,
      layers: getActiveLayers(board),
    });
    showSnackbar('Preset saved');
  }

  return (
    <FormDialog
      title="New board preset"
      form={form}
      confirmLabel="Save preset"
      onSubmit={submitPreset}
      onClose={onClose}
    >
      <TextField name="name" testName="preset.name" label="Name" />
    </FormDialog>
  );
}
