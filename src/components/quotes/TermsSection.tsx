import { memo, type ReactNode } from 'react';
import { parseDecimalInRange } from '../../store/domain/input/fieldSchemas';
import { RANGES } from '../../store/domain/limits';
import { formatLocalDate } from '../../store/domain/localDate';
import { getValidUntilDate } from '../../store/domain/quotation';
import { DecimalField } from '../form/DecimalField';
import { FieldRow } from '../form/FieldRow';
import { useFieldValue } from '../form/Form';
import { TextField } from '../form/TextField';
import { Card, CardHeader } from '../ui/Card';
import { ResultRow } from '../ui/ResultRow';
import { DateField } from './DateField';

function ValidUntilRow(): ReactNode {
  const [date] = useFieldValue<string>('date');
  const [validityDays] = useFieldValue<string>('validityDays');
  const { isValid } = parseDecimalInRange(validityDays, RANGES.validityDays);
  return (
    <ResultRow
      name="validUntil"
      label="Valid until"
      value={isValid ? formatLocalDate(getValidUntilDate({ date, validityDays })) : null}
    />
  );
}

export const TermsSection = memo(function TermsSection(): ReactNode {
  return (
    <Card>
      <CardHeader title="Date and terms" />
      <FieldRow>
        <DateField name="date" label="Date" />
        <DecimalField name="validityDays" label="Valid for" unitLabel="days" isInteger />
      </FieldRow>
      <ValidUntilRow />
      <TextField name="paymentTerms" label="Payment terms" placeholder="Optional" multiline />
      <TextField name="deliveryTerms" label="Delivery conditions" placeholder="Optional" multiline />
      <TextField name="notes" label="Notes, printed on the PDF" placeholder="Optional" multiline />
    </Card>
  );
});
