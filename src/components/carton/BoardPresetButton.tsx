import Bookmark from 'lucide-react-native/icons/bookmark';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { describeBoard, getActiveLayers, type BoardValues } from '../../store/domain/board';
import { applyBoardPreset, type BoardPreset } from '../../store/domain/boardPreset';
import type { CartonValues } from '../../store/domain/calculators/carton/cartonSchema';
import { useBoardPresets, useDeleteBoardPreset } from '../../store/queries/boardPresetQueries';
import { usePapers } from '../../store/queries/paperQueries';
import { useLiveFormState } from '../form/Form';
import { Button } from '../ui/Button';
import { DeleteDialog } from '../ui/DeleteDialog';
import { Dialog } from '../ui/Dialog';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { QueryList } from '../ui/QueryList';
import { QueryFallback } from '../ui/StateMessage';
import { useFormatter } from '../ui/formatterContext';
import { SavePresetDialog } from './SavePresetDialog';

const EMPTY_STATE = {
  icon: Bookmark,
  title: 'No presets yet',
  message: 'Save a board you use often, with its ply, flutes and papers.',
};

function describeBoardValues(board: BoardValues): string {
  const layers = getActiveLayers(board);
  return `${describeBoard(layers)} · ${layers.map((layer) => layer.gsm).join('/')} GSM`;
}

function BoardPresetPicker({ onClose }: { onClose: () => void }): ReactNode {
  const { localizeText } = useFormatter();
  const { getValues, setValues } = useFormContext<CartonValues>();
  const hasLayerError = useLiveFormState(({ errors }) =>
    Object.keys(errors).some((name) => name.startsWith('layers.')),
  );
  const presetsQuery = useBoardPresets();
  const papersQuery = usePapers();
  const deletePreset = useDeleteBoardPreset();
  const [isSaving, setIsSaving] = useState(false);
  const [presetToDelete, setPresetToDelete] = useState<BoardPreset | null>(null);

  if (isSaving)
    return <SavePresetDialog board={getValues()} presets={presetsQuery.data ?? []} onClose={onClose} />;
  if (presetToDelete) {
    return (
      <DeleteDialog
        subject={presetToDelete.name}
        message="Its papers and saved calculations stay."
        onDelete={() => deletePreset.mutateAsync(presetToDelete.id)}
        onClose={() => setPresetToDelete(null)}
      />
    );
  }

  const papers = papersQuery.data;
  const saveAction = hasLayerError ? (
    <Notice tone="info" message="Correct the layers to save this board as a preset" />
  ) : (
    <Button
      label="Save this board as a preset"
      icon={Plus}
      testID="action-savePreset"
      onPress={() => setIsSaving(true)}
    />
  );
  return (
    <Dialog title="Board presets" hasList actions={saveAction} onClose={onClose}>
      {papers ? (
        <QueryList
          query={presetsQuery}
          subject="your presets"
          emptyState={EMPTY_STATE}
          renderRecord={(preset) => (
            <View style={styles.row}>
              <ListRow
                title={preset.name}
                detail={localizeText(describeBoardValues(applyBoardPreset(getValues(), preset, papers)))}
                testID={`option-preset-${preset.name}`}
                style={styles.preset}
                onPress={() => {
                  setValues(applyBoardPreset(getValues(), preset, papers));
                  onClose();
                }}
              />
              <IconButton
                icon={Trash}
                label={`Delete ${preset.name}`}
                color="textMuted"
                testID="action-deletePreset"
                onPress={() => setPresetToDelete(preset)}
              />
            </View>
          )}
        />
      ) : (
        <QueryFallback query={papersQuery} subject="your papers" />
      )}
    </Dialog>
  );
}

export function BoardPresetButton(): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        label="Presets"
        icon={Bookmark}
        variant="plain"
        testID="select-preset"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <BoardPresetPicker onClose={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  preset: { flex: 1 },
});
