import chunk from 'lodash/chunk';
import range from 'lodash/range';
import upperFirst from 'lodash/upperFirst';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState, type ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import {
  describeListLimit,
  WIDTH_LISTS,
  type DeckleValues,
  type WidthListName,
} from '../../../store/domain/calculators/deckle/deckle';
import { createDefaultEntry } from '../../../store/domain/length';
import { FieldMessage } from '../../form/FieldMessage';
import { FieldRow } from '../../form/FieldRow';
import { useLiveFormContext } from '../../form/Form';
import { LengthField } from '../../form/LengthField';
import { useListRemoval } from '../../form/useListRemoval';
import { Button } from '../../ui/Button';
import { Card, CardHeader } from '../../ui/Card';
import { IconButton } from '../../ui/IconButton';
import { spacing } from '../../ui/tokens';

/** The narrowest window in which two fields such as "15 11/16 in" are legible side by side. */
const TWO_COLUMN_WINDOW_WIDTH = 360;

interface WidthListSectionProps {
  name: WidthListName;
  title: string;
  addButtonTestId: string;
}

/** An editable list of one or more widths. */
export function WidthListSection({ name, title, addButtonTestId }: WidthListSectionProps): ReactNode {
  const { maxCount, entryName } = WIDTH_LISTS[name];
  const { getValues, setValue } = useFormContext<DeckleValues>();
  const { store, inputs } = useLiveFormContext();
  const entryCount = useStore(store, ({ values }) => (values as DeckleValues)[name].length);
  // A new object per addition, so that adding at the same index again moves the focus again.
  const [addedField, setAddedField] = useState<{ name: string }>();
  const removeEntry = useListRemoval(name, entryName);
  const [isAddRefused, setIsAddRefused] = useState(false);
  const { width, fontScale } = useWindowDimensions();
  const columnCount = width >= TWO_COLUMN_WINDOW_WIDTH * fontScale ? 2 : 1;

  useEffect(() => {
    if (addedField) inputs.focusFirst([addedField.name]);
  }, [inputs, addedField]);

  function addEntry(): void {
    const entries = getValues(name);
    setIsAddRefused(entries.length >= maxCount);
    if (entries.length >= maxCount) return;
    setValue(name, [...entries, createDefaultEntry(getValues('unit'))]);
    setAddedField({ name: `${name}.${entries.length}` });
  }

  const renderCell = (index: number): ReactNode => (
    <View key={index} style={styles.cell}>
      <LengthField name={`${name}.${index}`} label={`${upperFirst(entryName)} ${index + 1}`} isLabelHidden />
      {entryCount > 1 && (
        <IconButton
          icon={X}
          label={`Remove ${entryName} ${index + 1}`}
          color="textMuted"
          testID={`action-remove-${name}.${index}`}
          onPress={() => removeEntry(index)}
          style={styles.removeButton}
        />
      )}
    </View>
  );

  return (
    <Card>
      <CardHeader title={title} />
      <View style={styles.rows}>
        {chunk(range(entryCount), columnCount).map((indexes, rowIndex) => (
          <FieldRow key={rowIndex}>
            {indexes.map(renderCell)}
            {indexes.length < columnCount && <View style={styles.cell} />}
          </FieldRow>
        ))}
        {isAddRefused && entryCount >= maxCount && (
          <FieldMessage testID={`error-${name}`} message={describeListLimit(name)} />
        )}
        <Button label={`Add ${entryName}`} icon={Plus} testID={addButtonTestId} onPress={addEntry} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  rows: { gap: spacing.sm },
  cell: { flex: 1, flexDirection: 'row' },
  removeButton: { marginTop: 2 },
});
