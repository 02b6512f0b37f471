import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Paper } from '../../store/domain/paper';
import { useDeletePaper, usePapers } from '../../store/queries/paperQueries';
import { ActionBar, BarButton } from '../ui/ActionBar';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { DeleteDialog } from '../ui/DeleteDialog';
import { Screen } from '../ui/Screen';
import { centeredColumn, spacing } from '../ui/tokens';
import { PaperDialog } from './PaperDialog';
import { PaperList } from './PaperList';
import { PaperRow } from './PaperRow';
import { RateAdjustmentDialog } from './RateAdjustmentDialog';

type OpenDialog = { type: 'add' } | { type: 'adjust' } | { type: 'edit' | 'delete'; paper: Paper };

const BLANK_PAPER = { name: '', gsm: '', burstFactor: '', ratePerKg: '' };

export function PapersScreen(): ReactNode {
  const { data: papers = [] } = usePapers();
  const deletePaper = useDeletePaper();
  const [dialog, setDialog] = useState<OpenDialog | null>(null);
  const closeDialog = (): void => setDialog(null);

  const footer = (
    <ActionBar>
      {papers.length > 0 && (
        <BarButton
          label="Change all rates"
          testID="action-adjustRates"
          onPress={() => setDialog({ type: 'adjust' })}
        />
      )}
      <BarButton
        label="Add paper"
        icon={Plus}
        variant="primary"
        testID="action-addPaper"
        onPress={() => setDialog({ type: 'add' })}
      />
    </ActionBar>
  );
  return (
    <Screen title="Papers" footer={footer}>
      <View style={styles.content}>
        <Card style={styles.card}>
          <PaperList
            renderPaper={(paper) => (
              <PaperRow paper={paper} testID="row-paper" onPress={() => setDialog({ type: 'edit', paper })} />
            )}
          />
        </Card>
      </View>
      {dialog?.type === 'add' && <PaperDialog paper={BLANK_PAPER} onClose={closeDialog} />}
      {dialog?.type === 'adjust' && <RateAdjustmentDialog papers={papers} onClose={closeDialog} />}
      {dialog?.type === 'edit' && (
        <PaperDialog
          paper={dialog.paper}
          secondaryAction={
            <Button
              label="Delete paper"
              variant="destructive"
              testID="action-delete"
              onPress={() => setDialog({ ...dialog, type: 'delete' })}
            />
          }
          onClose={closeDialog}
        />
      )}
      {dialog?.type === 'delete' && (
        <DeleteDialog
          subject={dialog.paper.name}
          message="Saved calculations keep its GSM and rate."
          onDelete={() => deletePaper.mutateAsync(dialog.paper.id)}
          onClose={closeDialog}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { ...centeredColumn, flex: 1, padding: spacing.lg, paddingTop: spacing.xs },
  card: { flex: 1, paddingVertical: spacing.xs },
});
