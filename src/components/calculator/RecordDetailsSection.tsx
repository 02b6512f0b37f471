import { memo, type ReactNode } from 'react';
import { CollapsibleSection } from '../form/CollapsibleSection';
import { useFieldValue } from '../form/Form';
import { TextField } from '../form/TextField';

export const RecordDetailsSection = memo(function RecordDetailsSection(): ReactNode {
  const [title] = useFieldValue<string>('title');
  const [customer] = useFieldValue<string>('customer');
  const summary = [title, customer].filter(Boolean).join(' · ') || 'Optional, to find it in History';
  return (
    <CollapsibleSection
      name="details"
      title="Title and customer"
      summary={summary}
      fieldNames={['title', 'customer']}
    >
      <TextField name="title" label="Title" placeholder="Automatic" />
      <TextField name="customer" label="Customer" autoCapitalize="words" />
    </CollapsibleSection>
  );
});
