import pick from 'lodash/pick';
import { useMemo, type ReactNode } from 'react';
import { createPricingDefaultsSchema, type PricingDefaults } from '../../store/domain/settings';
import { useSettings, useUpdateSettings } from '../../store/queries/settingsQueries';
import { DecimalField } from '../form/DecimalField';
import { FieldRow } from '../form/FieldRow';
import { FormDialog } from '../form/FormDialog';
import { TextField } from '../form/TextField';
import { useLiveForm } from '../form/useLiveForm';
import { showSnackbar } from '../ui/Snackbar';

export function PricingDefaultsDialog({ onClose }: { onClose: () => void }): ReactNode {
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  const schema = useMemo(() => createPricingDefaultsSchema(settings.numberFormat), [settings.numberFormat]);
  const form = useLiveForm({
    schema,
    defaultValues: pick(settings, 'currency', 'defaultWastagePct', 'defaultMarginPct'),
  });

  async function submitDefaults(defaults: PricingDefaults): Promise<void> {
    await updateSettings.mutateAsync(defaults);
    showSnackbar('Settings saved');
  }

  return (
    <FormDialog
      title="Pricing defaults"
      form={form}
      confirmLabel="Save"
      onSubmit={submitDefaults}
      onClose={onClose}
    >
      <TextField
        name="currency"
        label="Currency symbol"
        autoCapitalize="none"
        hint="Changing it converts no amount."
      />
      <FieldRow>
        <DecimalField name="defaultWastagePct" label="Wastage" unitLabel="%" minWidth={110} />
        <DecimalField name="defaultMarginPct" label="Margin (on cost)" unitLabel="%" minWidth={110} />
      </FieldRow>
    </FormDialog>
  );
}
