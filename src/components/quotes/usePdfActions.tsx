import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useExportQuotation } from '../../store/queries/quotationDocumentQueries';
import type { PdfAction } from '../../store/services/services';
import { Notice } from '../ui/Notice';
import { showSnackbar } from '../ui/Snackbar';
import { centeredColumn, spacing } from '../ui/tokens';

const FAILURE_MESSAGES: Record<PdfAction, string> = {
  sharePdf: 'Could not share or save the PDF.',
  printPdf: 'Could not print the PDF.',
  savePdf: 'Could not save the PDF.',
};

interface PdfActions {
  runAction: (action: PdfAction) => Promise<void>;
  isRunning: boolean;
  /** Stands above the action bar after a failure. */
  failureNotice: ReactNode;
}

/** Shares, prints or saves the PDF of the saved quotation `id`, and reports the outcome. */
export function usePdfActions(id: string): PdfActions {
  const mutation = useExportQuotation(id);
  return {
    async runAction(action) {
      // `failureNotice` reports a rejection.
      const outcome = await mutation.mutateAsync(action).catch(() => null);
      if (outcome === 'saved')
        showSnackbar(
          action === 'sharePdf' ? 'Could not share, so the PDF was saved to your files' : 'PDF saved',
        );
    },
    isRunning: mutation.isPending,
    failureNotice: mutation.isError && (
      <View style={styles.notice}>
        <Notice
          tone="error"
          testID="error-pdf"
          message={FAILURE_MESSAGES[mutation.variables]}
          detail="The quotation is saved. Check that the phone has free storage, then try again."
        />
      </View>
    ),
  };
}

const styles = StyleSheet.create({
  notice: { ...centeredColumn, paddingHorizontal: spacing.md, paddingTop: spacing.sm },
});
