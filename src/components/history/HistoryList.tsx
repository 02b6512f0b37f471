import { useIsFocused } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import SearchX from 'lucide-react-native/icons/search-x';
import { memo, useEffect, useRef, type ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import type { HistoryFilter, HistoryListItem } from '../../store/domain/history';
import { useHistory } from '../../store/queries/historyQueries';
import { Button } from '../ui/Button';
import { loadNextPage, PageFailureNotice } from '../ui/PagedQueryList';
import { VIRTUALIZED_LIST_PROPS } from '../ui/QueryList';
import { QueryFallback, StateMessage } from '../ui/StateMessage';
import { createStylesHook } from '../ui/theme';
import { centeredColumn, radius, spacing } from '../ui/tokens';
import { DayHeading } from './DayHeading';
import { RecordRow, type DeleteRequest } from './RecordRow';

interface HistoryListProps {
  filter: HistoryFilter;
  onClearFilter: () => void;
  onRequestDelete: (request: DeleteRequest) => void;
}

export const HistoryList = memo(function HistoryList({
  filter,
  onClearFilter,
  onRequestDelete,
}: HistoryListProps): ReactNode {
  const styles = useStyles();
  const query = useHistory(filter, useIsFocused());
  const listRef = useRef<FlatList<HistoryListItem>>(null);
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [filter]);

  if (!query.data || (query.isError && query.data.items.length === 0))
    return <QueryFallback query={query} subject="your records" />;
  if (query.data.items.length === 0) {
    return query.data.isFiltered ? (
      <StateMessage
        icon={SearchX}
        title="No matching records"
        message="Check the spelling, or remove a filter."
      >
        <Button label="Show all records" testID="action-clearFilters" onPress={onClearFilter} />
      </StateMessage>
    ) : (
      <StateMessage
        icon={Clock}
        title="No saved records"
        message="Save a calculation or a quotation, and you will find it here."
      />
    );
  }
  return (
    <>
      <View style={styles.column}>
        <PageFailureNotice query={query} subject="your records" />
      </View>
      <FlatList
        ref={listRef}
        testID="list-records"
        data={query.data.items}
        renderItem={({ item }) => (
          <View style={styles.column}>
            {item.type === 'heading' ? (
              <DayHeading timestamp={item.timestamp} />
            ) : (
              <View
                style={[
                  styles.cell,
                  item.isFirstOfDay && styles.firstCell,
                  item.isLastOfDay && styles.lastCell,
                ]}
              >
                <RecordRow record={item.record} onRequestDelete={onRequestDelete} />
              </View>
            )}
          </View>
        )}
        contentContainerStyle={styles.content}
        {...VIRTUALIZED_LIST_PROPS}
        onEndReached={() => loadNextPage(query)}
      />
    </>
  );
});

const useStyles = createStylesHook((colors) => ({
  content: { paddingBottom: spacing.lg },
  column: { ...centeredColumn, paddingHorizontal: spacing.lg },
  cell: { overflow: 'hidden', borderWidth: 1, borderTopWidth: 0, borderColor: colors.border },
  firstCell: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  lastCell: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
}));
