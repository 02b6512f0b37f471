import { useCallback, useMemo, useReducer } from 'react';
import { EMPTY_HISTORY_FILTER, updateHistoryFilter, type HistoryFilter } from '../../store/domain/history';
import { useSearchText } from '../form/useSearchText';

interface HistoryFilterState extends Omit<ReturnType<typeof useSearchText>, 'searchText'> {
  filter: HistoryFilter;
  changeFilter: (changes: Partial<HistoryFilter>) => void;
  clearFilter: () => void;
}

export function useHistoryFilter(): HistoryFilterState {
  const [choices, changeFilter] = useReducer(updateHistoryFilter, EMPTY_HISTORY_FILTER);
  const { typedText, searchText, changeTypedText } = useSearchText();
  const filter = useMemo(() => ({ ...choices, searchText }), [choices, searchText]);
  const clearFilter = useCallback(() => {
    changeTypedText('');
    changeFilter(EMPTY_HISTORY_FILTER);
  }, [changeTypedText]);
  return { filter, typedText, changeTypedText, changeFilter, clearFilter };
}
