import { memo, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import type { CartonValues } from '../../store/domain/calculators/carton/cartonSchema';
import { CollapsibleSection } from '../form/CollapsibleSection';
import { MoneyField } from '../form/DecimalField';
import { FieldRow } from '../form/FieldRow';
import { useFormatter } from '../ui/formatterContext';

const FIELD_NAMES = [
  'printingChargePerBox',
  'joiningChargePerBox',
  'otherChargePerBox',
  'setupChargePerOrder',
] as const;
const LABELS = {
  printingChargePerBox: 'Printing',
  joiningChargePerBox: 'Stitching or gluing',
  otherChargePerBox: 'Other',
  setupChargePerOrder: 'Set-up',
};

function describeCharges(values: CartonValues): string {
  const descriptions = FIELD_NAMES.filter((name) => values[name] !== '').map(
    (name) => `${LABELS[name]} ${values[name]}`,
  );
  return descriptions.join(' · ') || 'None';
}

const ChargeFields = memo(function ChargeFields(): ReactNode {
  return (
    <>
      <FieldRow>
        <MoneyField
          name="printingChargePerBox"
          label={LABELS.printingChargePerBox}
          per="box"
          minWidth={110}
        />
        <MoneyField name="joiningChargePerBox" label={LABELS.joiningChargePerBox} per="box" minWidth={110} />
      </FieldRow>
      <FieldRow>
        <MoneyField name="otherChargePerBox" label={LABELS.otherChargePerBox} per="box" minWidth={110} />
        <MoneyField
          name="setupChargePerOrder"
          label={LABELS.setupChargePerOrder}
          per="order"
          minWidth={110}
        />
      </FieldRow>
    </>
  );
});

export function ChargesSection(): ReactNode {
  const summary = useFormatter().localizeText(useWatch({ compute: describeCharges }));
  return (
    <CollapsibleSection name="charges" title="Extra charges" summary={summary} fieldNames={FIELD_NAMES}>
      <ChargeFields />
    </CollapsibleSection>
  );
}
