import { router } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useState, type ReactNode } from 'react';
import { QUOTATION_DELETE_MESSAGE } from '../../store/domain/quotation';
import { useDeleteQuotation } from '../../store/queries/quotationQueries';
import { DeleteDialog } from '../ui/DeleteDialog';
import { IconButton } from '../ui/IconButton';
import { LeaveGuard } from '../ui/LeaveGuard';
import { useHasUnsavedChanges, type QuotationController } from './useQuotationEditor';

/** The Delete button and the leave guard, which a deletion must lift before it leaves the editor. */
export function ExitControls({ controller }: { controller: QuotationController }): ReactNode {
  const { id, saved } = controller;
  const hasUnsavedChanges = useHasUnsavedChanges(controller);
  const { mutateAsync: deleteQuotation, isSuccess: isDeleted } = useDeleteQuotation();
  const [isConfirming, setIsConfirming] = useState(false);

  useEffect(() => {
    if (isDeleted) router.dismissTo('/quotes');
  }, [isDeleted]);

  return (
    <>
      <LeaveGuard hasUnsavedChanges={hasUnsavedChanges && !isDeleted} />
      {saved && (
        <IconButton
          icon={Trash}
          label="Delete quotation"
          testID="action-delete"
          onPress={() => setIsConfirming(true)}
        />
      )}
      {saved && isConfirming && (
        <DeleteDialog
          subject={`quotation ${saved.number}`}
          message={QUOTATION_DELETE_MESSAGE}
          onDelete={() => deleteQuotation(id)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
