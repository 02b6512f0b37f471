import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { getLayerLabel, PLIES, type Ply } from '../../store/domain/board';
import { DecimalField, MoneyField } from '../form/DecimalField';
import { FieldRow } from '../form/FieldRow';
import { useFieldValue } from '../form/Form';
import { OptionField } from '../form/OptionField';
import { spacing } from '../ui/tokens';
import { LayerSelect } from './LayerSelect';

export function PlyField({ plies = PLIES }: { plies?: readonly Ply[] }): ReactNode {
  return (
    <OptionField name="ply" label="Ply" options={plies.map((ply) => ({ value: ply, label: `${ply}-ply` }))} />
  );
}

function LayerRow({ index, label }: { index: number; label: string }): ReactNode {
  const { setValue } = useFormContext();
  const { fontScale } = useWindowDimensions();
  const name = `layers.${index}`;
  const unlinkPaper = (): void => setValue(`${name}.paperId`, null);
  return (
    <FieldRow>
      <LayerSelect name={name} label={label} />
      <View style={[styles.fields, { flexBasis: 192 * fontScale }]}>
        <DecimalField
          name={`${name}.gsm`}
          label={`${label} GSM`}
          isLabelHidden
          unitLabel="GSM"
          onEdit={unlinkPaper}
        />
        <MoneyField
          name={`${name}.ratePerKg`}
          label={`${label} rate`}
          isLabelHidden
          per="kg"
          placeholder="Rate"
          minWidth={88}
          onEdit={unlinkPaper}
        />
      </View>
    </FieldRow>
  );
}

/** Returns the label of each layer that the form's ply uses. */
export function useLayerLabels(): string[] {
  const layerCount = Number(useFieldValue<Ply>('ply')[0]);
  return Array.from({ length: layerCount }, (_value, index) => getLayerLabel(index, layerCount));
}

/** The flute, paper, GSM and rate of each layer that the ply uses. */
export function LayerFields(): ReactNode {
  return (
    <View style={styles.layers}>
      {useLayerLabels().map((label, index) => (
        <LayerRow key={index} index={index} label={label} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  layers: { gap: spacing.sm },
  fields: { flexGrow: 2, flexShrink: 1, flexDirection: 'row', gap: spacing.sm },
});
