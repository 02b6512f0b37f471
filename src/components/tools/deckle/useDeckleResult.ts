import debounce from 'lodash/debounce';
import memoize from 'lodash/memoize';
import { useEffect, useState } from 'react';
import { deckleCalculator, type DeckleInput } from '../../../store/domain/calculators/deckle/deckle';
import type { DeckleResult } from '../../../store/domain/calculators/deckle/deckleSearch';
import { useLiveFormContext } from '../../form/Form';

const SEARCH_DELAY_MS = 60;

/** The bar and the list share one search per input. */
const calculateCachedResult = memoize(deckleCalculator.calculateResult);
calculateCachedResult.cache = new WeakMap();

/** Returns the debounced search result. An invalid field makes it null at once, without the delay. */
export function useDeckleResult(): DeckleResult | null {
  const { store } = useLiveFormContext();
  const [input, setInput] = useState(() => store.getState().output);

  useEffect(() => {
    const scheduleSearch = debounce(setInput, SEARCH_DELAY_MS);
    const unsubscribe = store.subscribe(({ output }) => {
      scheduleSearch(output);
      if (!output) scheduleSearch.flush();
    });
    return () => {
      unsubscribe();
      scheduleSearch.cancel();
    };
  }, [store]);

  return input ? calculateCachedResult(input as DeckleInput) : null;
}
