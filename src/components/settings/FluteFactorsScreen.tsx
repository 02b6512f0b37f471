import isEqual from 'lodash/isEqual';
import noop from 'lodash/noop';
import { useMemo, type ReactNode } from 'react';
import { z } from 'zod';
import { useStore } from 'zustand';
import { createFluteFactorsSchema } from '../../store/domain/board';
import { DEFAULT_FLUTE_FACTORS, FLUTES } from '../../store/domain/flute';
import { createFieldSchemas } from '../../store/domain/input/fieldSchemas';
import { useSettings, useUpdateSettings } from '../../store/queries/settingsQueries';
import { DecimalField } from '../form/DecimalField';
import { FieldRow } from '../form/FieldRow';
import { Form } from '../form/Form';
import { useLiveForm } from '../form/useLiveForm';
import { ActionBar, BarButton } from '../ui/ActionBar';
import { Card } from '../ui/Card';
import { LeaveGuard } from '../ui/LeaveGuard';
import { Screen } from '../ui/Screen';
import { ScrollArea } from '../ui/ScrollArea';
import { showSnackbar } from '../ui/Snackbar';
import { Text } from '../ui/Text';
import { useFormatter } from '../ui/formatterContext';

export function FluteFactorsScreen(): ReactNode {
  const { fluteFactors } = useSettings();
  const { numberFormat, localizeText } = useFormatter();
  const updateSettings = useUpdateSettings();
  const schema = useMemo(
    () => z.object({ fluteFactors: createFluteFactorsSchema(createFieldSchemas(numberFormat)) }),
    [numberFormat],
  );
  const form = useLiveForm({ schema, defaultValues: { fluteFactors } });
  const hasUnsavedChanges = useStore(form.store, ({ values }) => !isEqual(values.fluteFactors, fluteFactors));

  // `updateSettings.isError` reports a rejection.
  const saveFactors = (): Promise<void> =>
    form.submit(() =>
      updateSettings
        .mutateAsync(form.store.getState().values)
        .then(() => showSnackbar('Flute factors saved'), noop),
    );

  const footer = (
    <ActionBar hasSaveFailed={updateSettings.isError}>
      <BarButton
        label="Restore defaults"
        testID="action-restoreDefaults"
        onPress={() => form.methods.setValue('fluteFactors', DEFAULT_FLUTE_FACTORS)}
      />
      <BarButton label="Save" variant="primary" testID="action-save" onPress={saveFactors} />
    </ActionBar>
  );
  return (
    <Form form={form}>
      <Screen title="Flute factors" footer={footer}>
        <ScrollArea>
          <Card>
            <Text color="textMuted">
              Metres of paper in one metre of flute. Every board calculator uses these.
            </Text>
            <FieldRow>
              {FLUTES.map((flute) => (
                <DecimalField
                  key={flute}
                  name={`fluteFactors.${flute}`}
                  label={`${flute} flute`}
                  unitLabel="×"
                  hint={localizeText(`Default ${DEFAULT_FLUTE_FACTORS[flute]}`)}
                  minWidth={120}
                />
              ))}
            </FieldRow>
          </Card>
        </ScrollArea>
        <LeaveGuard hasUnsavedChanges={hasUnsavedChanges} />
      </Screen>
    </Form>
  );
}
