import type { LucideIcon } from 'lucide-react-native';
import { Children, Fragment, isValidElement, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Divider } from './Card';
import { Icon } from './Icon';
import { Pressable, type PressableProps } from './Pressable';
import { Text } from './Text';
import { spacing } from './tokens';

export interface RowContentProps {
  title: string;
  detail?: string;
  value?: string;
  valueCaption?: string;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
}

/** The layout of a list row, for callers that supply their own touch target. A long value wraps below the title. */
export function RowContent({
  title,
  detail,
  value,
  valueCaption,
  icon,
  trailingIcon,
}: RowContentProps): ReactNode {
  return (
    <View style={styles.row}>
      {icon && <Icon icon={icon} color="primary" />}
      <View style={styles.body}>
        <View style={styles.labels}>
          <Text weight="medium" numberOfLines={2}>
            {title}
          </Text>
          {detail ? (
            <Text size="caption" color="textMuted" numberOfLines={2}>
              {detail}
            </Text>
          ) : null}
        </View>
        {value ? (
          <View style={styles.values}>
            <Text weight="semibold">{value}</Text>
            {valueCaption ? (
              <Text size="caption" color="textMuted">
                {valueCaption}
              </Text>
            ) : null}
          </View>
        ) : null}
      </View>
      {trailingIcon && <Icon icon={trailingIcon} color="textMuted" />}
    </View>
  );
}

export function ListRow({
  title,
  detail,
  value,
  valueCaption,
  icon,
  trailingIcon,
  ...props
}: RowContentProps & Omit<PressableProps, 'children'>): ReactNode {
  return (
    <Pressable {...props}>
      <RowContent {...{ title, detail, value, valueCaption, icon, trailingIcon }} />
    </Pressable>
  );
}

/** A card of rows with a divider between each pair. */
export function RowGroup({ children }: PropsWithChildren): ReactNode {
  return (
    <Card style={styles.group}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
  },
  labels: { flexGrow: 1, flexShrink: 1, flexBasis: '55%' },
  values: { alignItems: 'flex-end', maxWidth: '100%' },
  group: { gap: 0, paddingVertical: spacing.xs },
});
