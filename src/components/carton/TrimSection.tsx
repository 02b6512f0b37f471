import { memo, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { cartonCalculator } from '../../store/domain/calculators/carton/carton';
import type { CartonValues } from '../../store/domain/calculators/carton/cartonSchema';
import { convertEntryForDisplay } from '../../store/domain/input/fieldText';
import { splitLengthText } from '../../store/domain/input/parseLength';
import type { Unit } from '../../store/domain/length';
import { LengthResultRow } from '../calculator/LengthResultRow';
import { useCalculatorResult } from '../calculator/useCalculatorResult';
import { CollapsibleSection } from '../form/CollapsibleSection';
import { FieldRow } from '../form/FieldRow';
import { useFieldValue } from '../form/Form';
import { LengthField } from '../form/LengthField';
import { OptionField, UNIT_OPTIONS } from '../form/OptionField';
import { Divider } from '../ui/Card';
import { ResultRow } from '../ui/ResultRow';
import { useFormatter } from '../ui/formatterContext';

const FIELD_NAMES = ['lengthTrim', 'widthTrim', 'reelWidth'] as const;
const SUMMARY_LABELS = { lengthTrim: 'length trim', widthTrim: 'width trim', reelWidth: 'reel' };
const PIECE_COUNT_OPTIONS = [
  { value: '1', label: 'One-piece' },
  { value: '2', label: 'Two-piece' },
];

function describeTrim(values: CartonValues): string {
  const descriptions = FIELD_NAMES.filter((name) => values[name].text !== '').map((name) => {
    const switchUnit = name === 'reelWidth' ? values.reelUnits[values.unit] : values.unit;
    const { numberText, unit } = splitLengthText(
      convertEntryForDisplay(values[name], switchUnit),
      switchUnit,
    );
    return `${SUMMARY_LABELS[name]} ${numberText} ${unit}`;
  });
  return `${values.pieceCount === '1' ? 'One' : 'Two'}-piece · ${descriptions.join(' · ') || 'no trim'}`;
}

const TrimFields = memo(function TrimFields(): ReactNode {
  const reelUnitName = `reelUnits.${useFieldValue<Unit>('unit')[0]}`;
  return (
    <>
      <OptionField name="pieceCount" label="Pieces per box" options={PIECE_COUNT_OPTIONS} isFullWidth />
      <FieldRow>
        <LengthField name="lengthTrim" label="Length trim" hint="Per sheet" minWidth={110} />
        <LengthField name="widthTrim" label="Width trim" hint="Across the reel" minWidth={110} />
      </FieldRow>
      <FieldRow>
        <LengthField
          name="reelWidth"
          label="Reel width"
          unitName={reelUnitName}
          hint="Optional"
          minWidth={110}
        />
        <View style={styles.reelUnit}>
          <OptionField name={reelUnitName} label="Reel width unit" options={UNIT_OPTIONS} isFullWidth />
        </View>
      </FieldRow>
    </>
  );
});

function CuttingResults(): ReactNode {
  const { formatCount, formatPercentage } = useFormatter();
  const plan = useCalculatorResult(cartonCalculator)?.result.cuttingPlan;
  return (
    <>
      <ResultRow
        label="Ups across the reel"
        name="upsCount"
        value={plan?.upsCount && formatCount(plan.upsCount)}
      />
      <LengthResultRow label="Cut length" name="cutLength" lengthMm={plan?.cutLength} />
      <ResultRow label="Trim" name="trimPct" value={plan && formatPercentage(plan.trimPct)} />
    </>
  );
}

export function TrimSection(): ReactNode {
  const summary = useFormatter().localizeText(useWatch({ compute: describeTrim }));
  return (
    <CollapsibleSection name="trim" title="Trim and reel" summary={summary} fieldNames={FIELD_NAMES}>
      <TrimFields />
      <Divider />
      <CuttingResults />
    </CollapsibleSection>
  );
}

const styles = StyleSheet.create({ reelUnit: { flexGrow: 1, flexBasis: 110, alignSelf: 'center' } });
