import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { CalculationListItem } from '../../store/domain/calculation';
import { addCalculationLine } from '../../store/domain/openQuotation';
import { createUuid } from '../../store/services/identifiers';
import { useListRemoval } from '../form/useListRemoval';
import { showSnackbar } from '../ui/Snackbar';
import { useFormatter } from '../ui/formatterContext';
import { getPageIndex, LINES_PER_PAGE } from './LinePager';
import type { QuotationForm } from './useQuotationEditor';

interface LineList {
  lineCount: number;
  pageIndex: number;
  visibleLines: { id: string; index: number }[];
  showPage: (pageIndex: number) => void;
  addBlankLine: () => void;
  addCalculation: (calculation: CalculationListItem) => void;
  removeLine: (index: number) => void;
}

/** Adds, removes and pages the lines of `form`. A rejected submit turns to the page of the first invalid line. */
export function useLineList({ store, methods, inputs }: QuotationForm, startsAtLastPage: boolean): LineList {
  const { numberFormat } = useFormatter();
  const lineCount = useStore(store, ({ values }) => values.lines.length);
  const lastPageIndex = getPageIndex(lineCount - 1);
  const [request, setRequest] = useState<{ pageIndex: number; focusNames?: string[] }>({
    pageIndex: startsAtLastPage ? lastPageIndex : 0,
  });
  const pageIndex = Math.min(request.pageIndex, lastPageIndex);
  const firstIndex = pageIndex * LINES_PER_PAGE;
  const visibleIds = useStore(
    store,
    useShallow(({ values }) =>
      values.lines.slice(firstIndex, firstIndex + LINES_PER_PAGE).map((line) => line.id),
    ),
  );

  // An input can take the focus only after its page has mounted.
  useEffect(() => {
    if (request.focusNames) inputs.focusFirst(request.focusNames);
  }, [inputs, request]);

  useEffect(
    () =>
      store.subscribe(({ errors, isSubmitRejected }) => {
        if (!isSubmitRejected) return;
        const focusNames = Object.keys(errors);
        const lineIndex = focusNames.find((name) => name.startsWith('lines.'))?.split('.')[1];
        if (lineIndex) setRequest({ pageIndex: getPageIndex(Number(lineIndex)), focusNames });
      }),
    [store],
  );

  const removeLine = useListRemoval('lines', 'line');

  return {
    lineCount,
    pageIndex,
    visibleLines: visibleIds.map((id, offset) => ({ id, index: firstIndex + offset })),
    removeLine,
    showPage(index) {
      inputs.finishEditing();
      setRequest({ pageIndex: index });
    },
    addBlankLine() {
      const lines = methods.getValues('lines');
      const blankLine = {
        id: createUuid(),
        calculationId: null,
        description: '',
        quantity: '',
        unitPrice: '',
      };
      methods.setValue('lines', [...lines, blankLine]);
      // An earlier rejected submit must not mark the new line's blank fields as errors.
      store.setState({ shouldShowBlankErrors: false });
      setRequest({
        pageIndex: getPageIndex(lines.length),
        focusNames: [`lines.${lines.length}.description`],
      });
    },
    addCalculation(calculation) {
      const { lines, clientName } = addCalculationLine(methods.getValues(), calculation, {
        lineId: createUuid(),
        numberFormat,
      });
      methods.setValue('clientName', clientName);
      methods.setValue('lines', lines);
      setRequest({ pageIndex: getPageIndex(lines.length - 1) });
      showSnackbar(`Added as line ${lines.length}`);
    },
  };
}
