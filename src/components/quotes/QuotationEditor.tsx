import Share2 from 'lucide-react-native/icons/share-2';
import { useState, type ReactNode } from 'react';
import type { QuotationSources } from '../../store/domain/openQuotation';
import { QUOTATION_STATUS_LABELS } from '../../store/domain/quotation';
import { Form } from '../form/Form';
import { NumericKeypad } from '../form/NumericKeypad';
import { createKeypadStore, KeypadContext } from '../form/keypadStore';
import { ActionBar, BarButton } from '../ui/ActionBar';
import { Button } from '../ui/Button';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { Notice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { ScrollArea } from '../ui/ScrollArea';
import { showSnackbar } from '../ui/Snackbar';
import { FormatterContext, useFormatter } from '../ui/formatterContext';
import { MAX_BAR_FONT_SCALE } from '../ui/tokens';
import { ClientSection } from './ClientSection';
import { ExitControls } from './ExitControls';
import { LetterheadNotice } from './LetterheadNotice';
import { LinesSection } from './LinesSection';
import { StatusSection } from './StatusSection';
import { TermsSection } from './TermsSection';
import { BarTotal, TotalsProvider, TotalsSection } from './TotalsSection';
import { openPreview } from './quotationRoutes';
import { usePdfActions } from './usePdfActions';
import { useQuotationEditor } from './useQuotationEditor';

export function QuotationEditor({ id, sources }: { id: string; sources: QuotationSources }): ReactNode {
  const controller = useQuotationEditor(id, sources);
  const { form, saved, draftConfirmation, refusalMessage, saveChanges } = controller;
  const formatter = useFormatter(controller.currency);
  const pdfActions = usePdfActions(id);
  const [keypadStore] = useState(createKeypadStore);

  const headerActions = (
    <>
      <Button
        label="Preview PDF"
        variant="plain"
        testID="action-preview"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        onPress={() => saveChanges(() => openPreview(id))}
      />
      <ExitControls controller={controller} />
    </>
  );
  const footer = (
    <>
      {pdfActions.failureNotice}
      <ActionBar summary={<BarTotal />} hasSaveFailed={controller.hasSaveFailed}>
        <BarButton
          label="Save"
          testID="action-save"
          onPress={() => saveChanges(() => showSnackbar('Quotation saved'))}
        />
        <BarButton
          label="Share"
          icon={Share2}
          variant="primary"
          testID="action-share"
          disabled={pdfActions.isRunning}
          onPress={() => saveChanges(() => void pdfActions.runAction('sharePdf'))}
        />
      </ActionBar>
      <NumericKeypad store={keypadStore} />
    </>
  );

  return (
    <FormatterContext value={formatter}>
      <KeypadContext value={keypadStore}>
        <Form form={form}>
          <TotalsProvider>
            <Screen title="Quotation" headerActions={headerActions} footer={footer}>
              <ScrollArea>
                {refusalMessage && (
                  <Notice
                    tone="error"
                    testID="error-addToQuote"
                    message="The calculation was not added."
                    detail={refusalMessage}
                  />
                )}
                <StatusSection controller={controller} />
                <LetterheadNotice />
                <ClientSection />
                <LinesSection form={form} startsAtLastPage={sources.calculation !== null} />
                <TotalsSection />
                <TermsSection />
              </ScrollArea>
            </Screen>
          </TotalsProvider>
          {draftConfirmation && saved && (
            <ConfirmDialog
              title="Return to draft?"
              message={`${saved.number} is marked ${QUOTATION_STATUS_LABELS[saved.status]}. Saving your changes makes it a draft again.`}
              confirmLabel="Save as draft"
              onConfirm={draftConfirmation.confirmSave}
              onClose={draftConfirmation.cancelSave}
            />
          )}
        </Form>
      </KeypadContext>
    </FormatterContext>
  );
}
