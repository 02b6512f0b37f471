import isEqual from 'lodash/isEqual';
import noop from 'lodash/noop';
import { useMemo, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { createCompanyProfileSchema, type CompanyProfile } from '../../store/domain/companyProfile';
import { formatQuotationNumber } from '../../store/domain/quotation';
import { useCompanyProfile, useSaveCompanyProfile } from '../../store/queries/companyProfileQueries';
import { useNextSequence } from '../../store/queries/quotationQueries';
import { Form, useFieldValue } from '../form/Form';
import { TextField } from '../form/TextField';
import { useLiveForm } from '../form/useLiveForm';
import { ActionBar, BarButton } from '../ui/ActionBar';
import { Card, CardHeader } from '../ui/Card';
import { LeaveGuard } from '../ui/LeaveGuard';
import { Screen } from '../ui/Screen';
import { ScrollArea } from '../ui/ScrollArea';
import { showSnackbar } from '../ui/Snackbar';
import { QueryFallback } from '../ui/StateMessage';
import { useFormatter } from '../ui/formatterContext';
import { CompanyImageField } from './CompanyImageField';

const TITLE = 'Company profile';

function PrefixField(): ReactNode {
  const [prefix] = useFieldValue<string>('quotePrefix');
  const { data: sequence } = useNextSequence();
  const hint = sequence
    ? `The next quotation is ${formatQuotationNumber(prefix.trim(), sequence)}. Saved ones keep their numbers.`
    : '';
  return <TextField name="quotePrefix" label="Prefix" autoCapitalize="characters" hint={hint} />;
}

function CompanyProfileForm({ profile }: { profile: CompanyProfile }): ReactNode {
  const { numberFormat } = useFormatter();
  const saveMutation = useSaveCompanyProfile();
  const schema = useMemo(() => createCompanyProfileSchema(numberFormat), [numberFormat]);
  const form = useLiveForm({ schema, defaultValues: profile });
  const hasUnsavedChanges = useStore(form.store, ({ output }) => !isEqual(output, profile));

  // `saveMutation.isError` reports a rejection.
  const saveProfile = (): Promise<void> =>
    form.submit((output) =>
      saveMutation.mutateAsync(output).then(() => showSnackbar('Company profile saved'), noop),
    );

  const footer = (
    <ActionBar hasSaveFailed={saveMutation.isError}>
      <BarButton label="Save" variant="primary" testID="action-save" onPress={saveProfile} />
    </ActionBar>
  );
  return (
    <Form form={form}>
      <Screen title={TITLE} footer={footer}>
        <ScrollArea>
          <Card>
            <CardHeader title="Letterhead" />
            <TextField name="name" label="Company name" autoCapitalize="words" />
            <TextField name="address" label="Address" multiline />
            <TextField name="phone" label="Phone" inputMode="tel" />
            <TextField
              name="taxNumbers"
              label="Tax numbers"
              hint="One per line, each with its name, such as GSTIN or VAT"
              autoCapitalize="characters"
              multiline
            />
          </Card>
          <CompanyImageField name="logo" title="Logo" hint="Printed beside your company name." />
          <CompanyImageField name="stamp" title="Signature stamp" hint="Printed above the signature line." />
          <Card>
            <CardHeader title="Quotation numbers" />
            <PrefixField />
          </Card>
        </ScrollArea>
        <LeaveGuard hasUnsavedChanges={hasUnsavedChanges} />
      </Screen>
    </Form>
  );
}

export function CompanyProfileScreen(): ReactNode {
  const query = useCompanyProfile();
  if (query.data) return <CompanyProfileForm profile={query.data} />;
  return (
    <Screen title={TITLE}>
      <QueryFallback query={query} subject="your company profile" />
    </Screen>
  );
}
