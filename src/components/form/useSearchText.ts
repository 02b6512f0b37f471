import debounce from 'lodash/debounce';
import { useCallback, useEffect, useMemo, useState } from 'react';

const SEARCH_DEBOUNCE_MS = 150;

interface SearchTextState {
  /** The search field's text, which is ahead of `searchText` during fast typing. */
  typedText: string;
  searchText: string;
  changeTypedText: (text: string) => void;
}

export function useSearchText(): SearchTextState {
  const [typedText, setTypedText] = useState('');
  const [searchText, setSearchText] = useState('');
  // The leading edge searches at once for a paste or a single key; only a burst of keys waits.
  const applySearchText = useMemo(() => debounce(setSearchText, SEARCH_DEBOUNCE_MS, { leading: true }), []);
  useEffect(() => () => applySearchText.cancel(), [applySearchText]);

  const changeTypedText = useCallback(
    (text: string) => {
      setTypedText(text);
      applySearchText(text);
    },
    [applySearchText],
  );
  return { typedText, searchText, changeTypedText };
}
