import { useMemo, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { Decimal } from '../../store/domain/decimal';
import { describeCount } from '../../store/domain/format';
import {
  adjustRate,
  createRateAdjustmentSchema,
  type Paper,
  type RateAdjustment,
} from '../../store/domain/paper';
import { useAdjustPaperRates } from '../../store/queries/paperQueries';
import { DecimalField } from '../form/DecimalField';
import { FormDialog } from '../form/FormDialog';
import { OptionField } from '../form/OptionField';
import { useLiveForm } from '../form/useLiveForm';
import { showSnackbar } from '../ui/Snackbar';
import { useFormatter } from '../ui/formatterContext';

const DIRECTION_OPTIONS = [
  { value: 'raise', label: 'Raise' },
  { value: 'lower', label: 'Lower' },
];
const MODE_OPTIONS = [
  { value: 'amount', label: 'By an amount' },
  { value: 'percentage', label: 'By a percentage' },
];
const DEFAULT_VALUES: RateAdjustment<string> = { direction: 'raise', mode: 'amount', amount: '' };

export function RateAdjustmentDialog({
  papers,
  onClose,
}: {
  papers: readonly Paper[];
  onClose: () => void;
}): ReactNode {
  const { numberFormat, currency, formatRate, localizeText } = useFormatter();
  const schema = useMemo(() => createRateAdjustmentSchema(numberFormat, papers), [numberFormat, papers]);
  const form = useLiveForm({ schema, defaultValues: DEFAULT_VALUES });
  const { values, output } = useStore(form.store);
  const adjustRates = useAdjustPaperRates();
  const [examplePaper] = papers;

  async function submitAdjustment(adjustment: RateAdjustment): Promise<void> {
    await adjustRates.mutateAsync(adjustment);
    showSnackbar(localizeText(`${describeCount(papers.length, 'rate', 'rates')} changed`));
  }

  const example =
    output &&
    examplePaper &&
    `${examplePaper.name}: ${formatRate(new Decimal(examplePaper.ratePerKg))} → ${formatRate(adjustRate(examplePaper.ratePerKg, output))}`;
  return (
    <FormDialog
      title="Change all rates"
      form={form}
      confirmLabel="Change rates"
      onSubmit={submitAdjustment}
      onClose={onClose}
    >
      <OptionField name="direction" label="Direction" options={DIRECTION_OPTIONS} isFullWidth />
      <OptionField name="mode" label="Change by" options={MODE_OPTIONS} isFullWidth />
      <DecimalField
        name="amount"
        label="Change"
        unitLabel={values.mode === 'amount' ? `${currency}/kg` : '%'}
        hint={example ?? ''}
      />
    </FormDialog>
  );
}
