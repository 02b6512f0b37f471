import Calculator from 'lucide-react-native/icons/calculator';
import Plus from 'lucide-react-native/icons/plus';
import { memo, use, useCallback, useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_LINE_COUNT } from '../../store/domain/quotation';
import { LINE_LIMIT_MESSAGE } from '../../store/domain/quotationSchema';
import { FieldMessage } from '../form/FieldMessage';
import { useLiveFormState } from '../form/Form';
import { Button } from '../ui/Button';
import { Card, CardHeader } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { ScrollAreaContext } from '../ui/ScrollArea';
import { Text } from '../ui/Text';
import { spacing } from '../ui/tokens';
import { CalculationPicker } from './CalculationPicker';
import { LineFields } from './LineFields';
import { describePage, getPageIndex, LinePager, LINES_PER_PAGE } from './LinePager';
import { useLineList } from './useLineList';
import type { QuotationForm } from './useQuotationEditor';

interface LinesSectionProps {
  form: QuotationForm;
  /** Shows a line that Add to Quote has appended. */
  startsAtLastPage: boolean;
}

export const LinesSection = memo(function LinesSection({
  form,
  startsAtLastPage,
}: LinesSectionProps): ReactNode {
  const list = useLineList(form, startsAtLastPage);
  const { lineCount, pageIndex } = list;
  const [isPicking, setIsPicking] = useState(false);
  const message = useLiveFormState(({ errors, shouldShowBlankErrors }) =>
    shouldShowBlankErrors ? errors.lines?.message : undefined,
  );

  const scrollArea = use(ScrollAreaContext);
  const startRef = useRef<View>(null);
  const scrollToStart = useCallback(() => {
    scrollArea?.keepVisible(startRef.current);
    scrollArea?.keepVisible(null);
  }, [scrollArea]);

  // An error of the whole list has no input for a rejected submit to focus.
  useEffect(
    () =>
      form.store.subscribe(({ errors, isSubmitRejected }) => {
        if (isSubmitRejected && Object.keys(errors).every((name) => name === 'lines')) scrollToStart();
      }),
    [form, scrollToStart],
  );

  function showPage(index: number): void {
    list.showPage(index);
    scrollToStart();
  }

  const addButtons = (
    <View style={styles.buttons}>
      <Button
        label="Add line"
        icon={Plus}
        testID="action-addLine"
        style={styles.button}
        onPress={list.addBlankLine}
      />
      <Button
        label="Add calculation"
        icon={Calculator}
        testID="action-addCalculation"
        style={styles.button}
        onPress={() => setIsPicking(true)}
      />
    </View>
  );
  const limitNotice = (
    <Notice tone={message ? 'error' : 'info'} testID="notice-lineLimit" message={LINE_LIMIT_MESSAGE} />
  );

  return (
    <>
      {lineCount === 0 && (
        <View ref={startRef} collapsable={false}>
          <Card>
            <CardHeader title="Lines" />
            {message ? (
              <FieldMessage testID="error-lines" message={message} />
            ) : (
              <Text size="caption" color="textMuted">
                Type a line, or copy a saved calculation.
              </Text>
            )}
            {addButtons}
          </Card>
        </View>
      )}
      {lineCount > LINES_PER_PAGE && (
        <View ref={startRef} collapsable={false}>
          <LinePager lineCount={lineCount} pageIndex={pageIndex} onChange={showPage} />
        </View>
      )}
      {list.visibleLines.map(({ id, index }) => (
        <LineFields key={id} index={index} onRemove={list.removeLine} />
      ))}
      {pageIndex < getPageIndex(lineCount - 1) && (
        <Button
          label={`Show ${describePage(pageIndex + 1, lineCount).toLowerCase()}`}
          variant="plain"
          testID="action-showMoreLines"
          onPress={() => showPage(pageIndex + 1)}
        />
      )}
      {lineCount > 0 && (lineCount < MAX_LINE_COUNT ? addButtons : limitNotice)}
      {isPicking && (
        <CalculationPicker
          onClose={() => setIsPicking(false)}
          onPick={(calculation) => {
            setIsPicking(false);
            list.addCalculation(calculation);
          }}
        />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
