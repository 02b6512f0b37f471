import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';
import { MIN_TOUCH_SIZE, spacing } from '../ui/tokens';
import { useLiveFormState } from './Form';

interface CollapsibleSectionProps extends PropsWithChildren {
  /** Forms the test id `section-<name>`. */
  name: string;
  title: string;
  /** The current values of the fields inside. */
  summary: string;
  /** An error in any of these top-level fields holds the section open. */
  fieldNames: readonly string[];
}

export function CollapsibleSection({
  name,
  title,
  summary,
  fieldNames,
  children,
}: CollapsibleSectionProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const hasError = useLiveFormState(({ errors }) =>
    Object.keys(errors).some((path) =>
      fieldNames.some((fieldName) => `${path}.`.startsWith(`${fieldName}.`)),
    ),
  );
  if (hasError && !isExpanded) setIsExpanded(true);

  return (
    <Card>
      <Pressable
        testID={`section-${name}`}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.header}
      >
        <View style={styles.labels}>
          <Text size="heading" weight="semibold">
            {title}
          </Text>
          <Text size="caption" color="textMuted" numberOfLines={isExpanded ? 1 : 3}>
            {summary}
          </Text>
        </View>
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} color="textMuted" />
      </Pressable>
      {isExpanded && children}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  labels: { flex: 1 },
});
