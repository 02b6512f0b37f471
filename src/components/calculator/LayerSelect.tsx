import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LayerValues } from '../../store/domain/board';
import { linkPaper } from '../../store/domain/currentRates';
import { FLUTES } from '../../store/domain/flute';
import { usePapers } from '../../store/queries/paperQueries';
import { useFieldValue } from '../form/Form';
import { PaperPicker } from '../papers/PaperPicker';
import { Icon } from '../ui/Icon';
import { Pressable } from '../ui/Pressable';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Text } from '../ui/Text';

export const FLUTE_OPTIONS = FLUTES.map((flute) => ({ value: flute, label: `${flute} flute` }));

/** Names a layer and its paper, and opens the picker for both. `name` is the layer's form path. */
export function LayerSelect({ name, label }: { name: string; label: string }): ReactNode {
  const [layer, setLayer] = useFieldValue<LayerValues>(name);
  const [isOpen, setIsOpen] = useState(false);
  const paper = usePapers().data?.find(({ id }) => id === layer.paperId);

  function applyChoice(nextLayer: LayerValues): void {
    setLayer(nextLayer);
    setIsOpen(false);
  }

  return (
    <>
      <Pressable testID={`select-${name}.paper`} onPress={() => setIsOpen(true)} style={styles.select}>
        <Text weight="medium" testID={layer.flute ? `select-${name}.flute` : undefined}>
          {layer.flute ? `${layer.flute} flute` : label}
        </Text>
        <View style={styles.paper}>
          <Text size="caption" color="primary" numberOfLines={1} style={styles.paperName}>
            {paper?.name ?? 'Pick paper'}
          </Text>
          <Icon icon={ChevronDown} color="primary" size={14} />
        </View>
      </Pressable>
      {isOpen && (
        <PaperPicker
          name={`${name}.paper`}
          title={label}
          layer={layer}
          onPick={(pickedPaper) => applyChoice(linkPaper(layer, pickedPaper))}
          onClose={() => setIsOpen(false)}
        >
          {layer.flute && (
            <SegmentedControl
              name={`${name}.flute`}
              label="Flute"
              options={FLUTE_OPTIONS}
              isFullWidth
              value={layer.flute}
              onChange={(flute) => applyChoice({ ...layer, flute })}
            />
          )}
        </PaperPicker>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  select: { flexGrow: 1, flexShrink: 1, flexBasis: 96, minHeight: 48, justifyContent: 'center' },
  paper: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  paperName: { flexShrink: 1 },
});
