import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { useFormatter } from '../ui/formatterContext';
import { spacing } from '../ui/tokens';

export interface FieldMessageProps {
  testID: string;
  message: string;
  /** Names the field when several share a row. */
  label?: string;
  corrections?: readonly string[];
  onCorrect?: (canonicalText: string) => void;
}

export function FieldMessage({
  testID,
  message,
  label,
  corrections = [],
  onCorrect,
}: FieldMessageProps): ReactNode {
  const { localizeText } = useFormatter();
  return (
    <View style={styles.container}>
      <View role="alert" aria-live="polite" style={styles.message}>
        <Icon icon={CircleAlert} color="error" size={16} />
        <Text size="caption" weight="semibold" color="error" style={styles.text}>
          {label ? `${label}: ` : null}
          <Text size="caption" color="error" testID={testID}>
            {message}
          </Text>
        </Text>
      </View>
      {corrections.map((correction, index) => (
        <Button
          key={correction}
          label={`Use ${localizeText(correction)}`}
          testID={`action-correct-${index}`}
          onPress={() => onCorrect?.(correction)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, rowGap: spacing.xs },
  message: { width: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  text: { flex: 1 },
});
