import debounce from 'lodash/debounce';
import { useCallback, useEffect, useMemo, useReducer, useState } from 'react';
import { EMPTY_HISTORY_FILTER, updateHistoryFilter, type HistoryFilter } from '../../store/domain/history';

const SEARCH_DEBOUNCE_MS = 150;

interface HistoryFilterState {
  filter: HistoryFilter;
  /** The search field's text, which is ahead of `filter.searchText` during fast typing. */
  typedText: string;
  changeTypedText: (text: string) => void;
  changeFilter: (changes: Partial<HistoryFilter>) => void;
  clearFilter: () => void;
}

export function useHistoryFilter(): HistoryFilterState {
  const [filter, changeFilter] = useReducer(updateHistoryFilter, EMPTY_HISTORY_FILTER);
  const [typedText, setTypedText] = useState('');
  // The leading edge searches at once for a paste or a single key; only a burst of keys waits.
  const applySearchText = useMemo(
    () =>
      debounce((searchText: string) => changeFilter({ searchText }), SEARCH_DEBOUNCE_MS, { leading: true }),
    [],
  );
  useEffect(() => () => applySearchText.cancel(), [applySearchText]);

  const clearFilter = useCallback(() => {
    applySearchText.cancel();
    setTypedText('');
    changeFilter(EMPTY_HISTORY_FILTER);
  }, [applySearchText]);

  function changeTypedText(text: string): void {
    setTypedText(text);
    applySearchText(text);
  }

  return { filter, typedText, changeTypedText, changeFilter, clearFilter };
}
