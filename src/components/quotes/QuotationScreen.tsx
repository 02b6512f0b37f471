import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useQuotationSources } from '../../store/queries/quotationEditorQueries';
import { createUuid } from '../../store/services/identifiers';
import { RecordFallbackScreen } from '../ui/RecordFallbackScreen';
import { QuotationEditor } from './QuotationEditor';
import { NEW_QUOTATION_ID } from './quotationRoutes';

function QuotationLoader({ id, isNew }: { id: string; isNew: boolean }): ReactNode {
  const parameters = useLocalSearchParams<{ calculationId?: string }>();
  // Saving removes the parameter from the route, which must not load the form again.
  const [calculationId] = useState(parameters.calculationId);
  const query = useQuotationSources(isNew ? undefined : id, calculationId);
  if (typeof query.data === 'object') return <QuotationEditor id={id} sources={query.data} />;
  return (
    <RecordFallbackScreen title="Quotation" subject="this quotation" query={query} reason={query.data} />
  );
}

/** One route serves new and saved quotations, so the first save changes the address without remounting the form. */
export function QuotationScreen(): ReactNode {
  const { id: routeId } = useLocalSearchParams<{ id: string }>();
  const [newId] = useState(createUuid);
  const id = routeId === NEW_QUOTATION_ID ? newId : routeId;
  return <QuotationLoader key={id} id={id} isNew={id === newId} />;
}
