import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { QUOTATION_DELETE_MESSAGE } from '../../store/domain/quotation';
import { useDeleteCalculation } from '../../store/queries/calculationQueries';
import { useDeleteQuotation } from '../../store/queries/quotationQueries';
import { SearchField } from '../form/SearchField';
import { DeleteDialog } from '../ui/DeleteDialog';
import { Screen } from '../ui/Screen';
import { centeredColumn, spacing } from '../ui/tokens';
import { FilterBar } from './FilterBar';
import { HistoryList } from './HistoryList';
import type { DeleteRequest } from './RecordRow';
import { useHistoryFilter } from './useHistoryFilter';

const DELETE_MESSAGES = {
  calculation: 'This cannot be undone. Quotations that use its price keep their lines.',
  quotation: QUOTATION_DELETE_MESSAGE,
};

function DeleteRecordDialog({
  record,
  subject,
  onClose,
}: DeleteRequest & { onClose: () => void }): ReactNode {
  const deleteMutations = { calculation: useDeleteCalculation(), quotation: useDeleteQuotation() };
  return (
    <DeleteDialog
      subject={subject}
      message={DELETE_MESSAGES[record.kind]}
      onDelete={() => deleteMutations[record.kind].mutateAsync(record.id)}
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
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
});
