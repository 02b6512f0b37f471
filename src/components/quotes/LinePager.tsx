import range from 'lodash/range';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { OptionDialog } from '../ui/OptionDialog';

/** Only one page of lines is mounted, so opening and typing cost the same for any line count. */
export const LINES_PER_PAGE = 10;

export function getPageIndex(lineIndex: number): number {
  return Math.max(0, Math.floor(lineIndex / LINES_PER_PAGE));
}

interface LinePagerProps {
  lineCount: number;
  pageIndex: number;
  onChange: (pageIndex: number) => void;
}

export function describePage(pageIndex: number, lineCount: number): string {
  const firstNumber = pageIndex * LINES_PER_PAGE + 1;
  const lastNumber = Math.min(lineCount, firstNumber + LINES_PER_PAGE - 1);
  return firstNumber === lastNumber ? `Line ${firstNumber}` : `Lines ${firstNumber}–${lastNumber}`;
}

export function LinePager({ lineCount, pageIndex, onChange }: LinePagerProps): ReactNode {
  const [isChoosing, setIsChoosing] = useState(false);
  const lastPageIndex = getPageIndex(lineCount - 1);
  return (
    <View style={styles.pager}>
      <IconButton
        icon={ChevronLeft}
        label="Previous lines"
        testID="action-previousLines"
        disabled={pageIndex === 0}
        onPress={() => onChange(pageIndex - 1)}
      />
      <Button
        label={`${describePage(pageIndex, lineCount)} of ${lineCount}`}
        testID="select-linePage"
        style={styles.range}
        onPress={() => setIsChoosing(true)}
      />
      <IconButton
        icon={ChevronRight}
        label="Next lines"
        testID="action-nextLines"
        disabled={pageIndex === lastPageIndex}
        onPress={() => onChange(pageIndex + 1)}
      />
      {isChoosing && (
        <OptionDialog
          name="linePage"
          label="Go to lines"
          options={range(lastPageIndex + 1).map((index) => ({
            value: String(index),
            label: describePage(index, lineCount),
          }))}
          value={String(pageIndex)}
          onChange={(value) => onChange(Number(value))}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { flexDirection: 'row', alignItems: 'center' },
  range: { flex: 1 },
});
