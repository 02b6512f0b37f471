import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { NUMBER_FORMATS } from '../../store/domain/numberFormat';
import { useSettings, useUpdateSettings } from '../../store/queries/settingsQueries';
import { UNIT_OPTIONS } from '../form/OptionField';
import { ListRow, RowGroup } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { OptionDialog } from '../ui/OptionDialog';
import { SegmentedControl, type ChoiceProps } from '../ui/SegmentedControl';
import { Text } from '../ui/Text';
import { spacing } from '../ui/tokens';

const NUMBER_FORMAT_OPTIONS = NUMBER_FORMATS.map((format) => ({ value: format, label: format }));
const THEME_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

function ChoiceRow<TValue extends string>(props: ChoiceProps<TValue>): ReactNode {
  return (
    <View style={styles.row}>
      <Text weight="medium">{props.label}</Text>
      <SegmentedControl {...props} />
    </View>
  );
}

/** Choices that are saved on tap. A control moves only once its write has succeeded. */
export function DisplaySettings(): ReactNode {
  const { defaultUnit, numberFormat, theme } = useSettings();
  const { mutate: saveSettings, isError } = useUpdateSettings();
  const [isChoosingFormat, setIsChoosingFormat] = useState(false);
  return (
    <>
      <RowGroup>
        <ChoiceRow
          name="defaultUnit"
          label="Default unit"
          options={UNIT_OPTIONS}
          value={defaultUnit}
          onChange={(value) => saveSettings({ defaultUnit: value })}
        />
        <ListRow
          title="Number format"
          detail={numberFormat}
          trailingIcon={ChevronRight}
          testID="select-numberFormat"
          onPress={() => setIsChoosingFormat(true)}
        />
        <ChoiceRow
          name="theme"
          label="Theme"
          options={THEME_OPTIONS}
          value={theme}
          onChange={(value) => saveSettings({ theme: value })}
        />
      </RowGroup>
      {isError && (
        <Notice tone="error" testID="error-save" message="Could not save that setting. Try again." />
      )}
      {isChoosingFormat && (
        <OptionDialog
          name="numberFormat"
          label="Number format"
          options={NUMBER_FORMAT_OPTIONS}
          value={numberFormat}
          onChange={(value) => saveSettings({ numberFormat: value })}
          onClose={() => setIsChoosingFormat(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
});
