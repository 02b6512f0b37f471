import FileText from 'lucide-react-native/icons/file-text';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useQuotationList } from '../../store/queries/quotationQueries';
import { Button } from '../ui/Button';
import { GroupLabel } from '../ui/Card';
import { Dialog } from '../ui/Dialog';
import { PagedQueryList } from '../ui/PagedQueryList';
import { QuotationRow } from './QuotationRow';
import { NEW_QUOTATION_ID } from './quotationRoutes';

interface DraftPickerProps {
  /** Drafts in another currency are not offered. */
  currency: string;
  onPick: (quotationId: string) => void;
  onClose: () => void;
}

export function DraftPicker({ currency, onPick, onClose }: DraftPickerProps): ReactNode {
  const query = useQuotationList(currency);
  return (
    <Dialog
      title="Add to Quote"
      hasList
      onClose={onClose}
      actions={
        <Button
          label="New quotation"
          icon={Plus}
          variant="primary"
          testID="action-newQuotation"
          onPress={() => onPick(NEW_QUOTATION_ID)}
        />
      }
    >
      <GroupLabel>{`Your drafts in ${currency}`}</GroupLabel>
      <PagedQueryList
        query={query}
        subject="your drafts"
        renderRecord={(quotation) => <QuotationRow quotation={quotation} onOpen={onPick} />}
        emptyState={{ icon: FileText, title: 'No drafts', message: 'Start a new quotation.' }}
      />
    </Dialog>
  );
}
