import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDeleteCalculation } from '../../store/queries/calculationQueries';
import { DeleteDialog } from '../ui/DeleteDialog';
import { Screen } from '../ui/Screen';
import { centeredColumn, spacing } from '../ui/tokens';
import { FilterBar } from './FilterBar';
import { HistoryList } from './HistoryList';
import type { DeleteRequest } from './RecordRow';
import { SearchField } from './SearchField';
import { useHistoryFilter } from './useHistoryFilter';

function DeleteRecordDialog({ record, title, onClose }: DeleteRequest & { onClose: () => void }): ReactNode {
  const deleteCalculation = useDeleteCalculation();
  return (
    <DeleteDialog
      subject={record.content ? title : 'this unreadable record'}
      message="This cannot be undone. Quotations that use its price keep their lines."
      onDelete={() => deleteCalculation.mutateAsync(record.id)}
      onClose={onClose}
    />
  );
}

export function HistoryScreen(): ReactNode {
  const { filter, typedText, changeTypedText, changeFilter, clearFilter } = useHistoryFilter();
  const [deleteRequest, setDeleteRequest] = useState<DeleteRequest | null>(null);
  return (
    <Screen title="History" isTab>
      <View style={styles.controls}>
        <SearchField text={typedText} onChangeText={changeTypedText} />
        <FilterBar filter={filter} onChange={changeFilter} />
      </View>
      <HistoryList filter={filter} onClearFilter={clearFilter} onRequestDelete={setDeleteRequest} />
      {deleteRequest && <DeleteRecordDialog {...deleteRequest} onClose={() => setDeleteRequest(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: {
    ...centeredColumn,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
});
