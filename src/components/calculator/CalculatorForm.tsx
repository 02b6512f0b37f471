import CopyPlus from 'lucide-react-native/icons/copy-plus';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState, type ComponentType, type PropsWithChildren, type ReactNode } from 'react';
import type { Calculator, CommonValues } from '../../store/domain/calculators/calculator';
import type { CalculatorState } from '../../store/domain/calculators/openCalculator';
import type { Paper } from '../../store/domain/paper';
import { Form } from '../form/Form';
import { NumericKeypad } from '../form/NumericKeypad';
import { OptionField, UNIT_OPTIONS } from '../form/OptionField';
import { createKeypadStore, KeypadContext } from '../form/keypadStore';
import { AddToQuoteButton } from '../quotes/AddToQuoteButton';
import { ActionBar, BarButton } from '../ui/ActionBar';
import { HeaderMenu, type MenuItem } from '../ui/HeaderMenu';
import { LeaveGuard } from '../ui/LeaveGuard';
import { Screen } from '../ui/Screen';
import { ScrollArea } from '../ui/ScrollArea';
import { FormatterContext, useFormatter } from '../ui/formatterContext';
import { CalculatorInputProvider } from './CalculatorInputProvider';
import { DraftWriter } from './DraftWriter';
import { OriginNotice } from './OriginNotice';
import { RecordDetailsSection } from './RecordDetailsSection';
import { SaveModeDialog } from './SaveModeDialog';
import { useCalculator, useHasEdits, type CalculatorController } from './useCalculator';

export interface CalculatorScreenProps<TValues extends CommonValues> extends PropsWithChildren {
  calculator: Calculator<TValues, CommonValues, unknown>;
  title: string;
  /** A `BarResult`, shown beside Save. */
  barResult: ReactNode;
  /** What leaving the screen does with a new calculation's edits. `discard` suits a quick check of a few fields. */
  unsavedEdits?: 'keepDraft' | 'confirm' | 'discard';
  /** Replaces `ScrollArea`, for a screen that ends in a virtualised list. */
  ScrollContainer?: ComponentType<PropsWithChildren>;
}

interface CalculatorFormProps<TValues extends CommonValues> extends CalculatorScreenProps<TValues> {
  initialState: CalculatorState<TValues>;
  papers: readonly Paper[];
}

function EditGuard<TValues extends CommonValues>({
  controller,
}: {
  controller: CalculatorController<TValues>;
}): ReactNode {
  return <LeaveGuard hasUnsavedChanges={useHasEdits(controller)} />;
}

export function CalculatorForm<TValues extends CommonValues>({
  calculator,
  initialState,
  papers,
  title,
  barResult,
  unsavedEdits = 'confirm',
  ScrollContainer = ScrollArea,
  children,
}: CalculatorFormProps<TValues>): ReactNode {
  const controller = useCalculator(calculator, initialState, papers);
  const formatter = useFormatter(controller.currency);
  const [keypadStore] = useState(createKeypadStore);
  // A reopened record never touches the draft, so its edits are guarded instead.
  const leaveBehavior = initialState.origin.saved ? 'confirm' : unsavedEdits;

  const menuItems: MenuItem[] = [
    { name: 'reset', label: 'Reset', icon: RotateCcw, onPress: controller.resetForm },
  ];
  if (controller.origin.saved) {
    menuItems.push({
      name: 'saveAsNew',
      label: 'Save as new',
      icon: CopyPlus,
      onPress: () => controller.saveCalculation('new'),
    });
  }

  const headerActions = (
    <>
      <OptionField name="unit" label="Unit" options={UNIT_OPTIONS} />
      <HeaderMenu title={title} items={menuItems} />
    </>
  );
  const footer = (
    <>
      <ActionBar
        summary={<CalculatorInputProvider>{barResult}</CalculatorInputProvider>}
        hasSaveFailed={controller.hasSaveFailed}
      >
        <BarButton
          label="Save"
          variant={calculator.createQuoteLine ? 'secondary' : 'primary'}
          testID="action-save"
          onPress={() => controller.saveCalculation()}
        />
        {calculator.createQuoteLine && <AddToQuoteButton saveForQuote={controller.saveForQuote} />}
      </ActionBar>
      <NumericKeypad store={keypadStore} />
    </>
  );

  return (
    <FormatterContext value={formatter}>
      <KeypadContext value={keypadStore}>
        <Form form={controller.form}>
          <Screen title={title} headerActions={headerActions} footer={footer}>
            <CalculatorInputProvider isDeferred>
              <ScrollContainer>
                <OriginNotice controller={controller} />
                {leaveBehavior === 'keepDraft' && (
                  <DraftWriter tool={calculator.tool} controller={controller} />
                )}
                {children}
                <RecordDetailsSection />
              </ScrollContainer>
            </CalculatorInputProvider>
          </Screen>
          {leaveBehavior === 'confirm' && <EditGuard controller={controller} />}
          {controller.isChoosingSaveMode && (
            <SaveModeDialog onChoose={controller.saveCalculation} onClose={controller.cancelSave} />
          )}
        </Form>
      </KeypadContext>
    </FormatterContext>
  );
}
