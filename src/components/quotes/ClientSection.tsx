import { memo, type ReactNode } from 'react';
import { FieldRow } from '../form/FieldRow';
import { TextField } from '../form/TextField';
import { Card, CardHeader } from '../ui/Card';

export const ClientSection = memo(function ClientSection(): ReactNode {
  return (
    <Card>
      <CardHeader title="Client" />
      <TextField name="clientName" label="Client name" autoCapitalize="words" />
      <FieldRow>
        <TextField name="clientContact" label="Contact" placeholder="Optional" autoCapitalize="words" />
        <TextField name="poNumber" label="PO number" placeholder="Optional" autoCapitalize="characters" />
      </FieldRow>
      <TextField name="clientAddress" label="Address" placeholder="Optional" multiline />
    </Card>
  );
});
