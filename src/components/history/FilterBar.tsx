import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TOOLS } from '../../store/domain/calculation';
import type { HistoryFilter } from '../../store/domain/history';
import { formatLocalDate, getLocalDate, type LocalDate } from '../../store/domain/localDate';
import { QUOTATION_STATUS_LABELS, QUOTATION_STATUSES } from '../../store/domain/quotation';
import { TOOL_CATALOG } from '../tools/toolCatalog';
import { DatePickerDialog } from '../ui/DatePickerDialog';
import { OptionDialog } from '../ui/OptionDialog';
import type { Option } from '../ui/SegmentedControl';
import { contentWrappingRow, spacing } from '../ui/tokens';
import { FilterChip } from './FilterChip';

interface FilterProps<TValue> {
  name: string;
  label: string;
  value: TValue | null;
  onChange: (value: TValue | null) => void;
}

const SOURCE_OPTIONS: Option<NonNullable<HistoryFilter['source']>>[] = [
  { value: 'quotation', label: 'Quotations' },
  ...TOOLS.map((tool) => ({ value: tool, label: TOOL_CATALOG[tool].title })),
];
const STATUS_OPTIONS = QUOTATION_STATUSES.map((value) => ({ value, label: QUOTATION_STATUS_LABELS[value] }));

function OptionFilter<TValue extends string>({
  name,
  label,
  dialogTitle,
  options,
  value,
  onChange,
}: FilterProps<TValue> & { dialogTitle: string; options: readonly Option<TValue>[] }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <FilterChip
        name={name}
        label={label}
        selectionLabel={options.find((option) => option.value === value)?.label ?? null}
        onPress={() => setIsOpen(true)}
        onClear={() => onChange(null)}
      />
      {isOpen && (
        <OptionDialog<TValue | 'all'>
          name={name}
          label={dialogTitle}
          options={[{ value: 'all', label: 'All' }, ...options]}
          value={value ?? 'all'}
          onChange={(choice) => onChange(choice === 'all' ? null : choice)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

function DateFilter({ name, label, value, onChange }: FilterProps<LocalDate>): ReactNode {
  const [initialDate, setInitialDate] = useState<LocalDate | null>(null);
  return (
    <>
      <FilterChip
        name={name}
        label={label}
        selectionLabel={value && `${label} ${formatLocalDate(value)}`}
        onPress={() => setInitialDate(value ?? getLocalDate(Date.now()))}
        onClear={() => onChange(null)}
      />
      {initialDate !== null && (
        <DatePickerDialog
          value={initialDate}
          onPick={(date) => {
            setInitialDate(null);
            onChange(date);
          }}
          onDismiss={() => setInitialDate(null)}
        />
      )}
    </>
  );
}

export function FilterBar({
  filter,
  onChange,
}: {
  filter: HistoryFilter;
  onChange: (changes: Partial<HistoryFilter>) => void;
}): ReactNode {
  return (
    <View style={styles.bar}>
      <OptionFilter
        name="tool"
        label="Tool"
        dialogTitle="Tool"
        options={SOURCE_OPTIONS}
        value={filter.source}
        onChange={(source) => onChange({ source })}
      />
      <OptionFilter
        name="status"
        label="Status"
        dialogTitle="Quotation status"
        options={STATUS_OPTIONS}
        value={filter.status}
        onChange={(status) => onChange({ status })}
      />
      <DateFilter
        name="fromDate"
        label="From"
        value={filter.fromDate}
        onChange={(fromDate) => onChange({ fromDate })}
      />
      <DateFilter
        name="toDate"
        label="To"
        value={filter.toDate}
        onChange={(toDate) => onChange({ toDate })}
      />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { ...contentWrappingRow, gap: spacing.sm } });
