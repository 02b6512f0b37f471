import Trash from 'lucide-react-native/icons/trash';
import { useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { Pressable } from 'react-native-gesture-handler';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { RowContent, type RowContentProps } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { createStylesHook } from '../ui/theme';
import { spacing } from '../ui/tokens';

interface SwipeableRowProps extends RowContentProps {
  onOpen: () => void;
  onRequestDelete: () => void;
}

function DeleteHint(): ReactNode {
  return (
    <View aria-hidden style={useStyles().deleteHint}>
      <Icon icon={Trash} color="error" />
      <Text weight="semibold" color="error">
        Delete
      </Text>
    </View>
  );
}

const renderDeleteHint = (): ReactNode => <DeleteHint />;

/** A swipe to the left does what the delete button does. The row never stays open, so a recycled row has no state. */
export function SwipeableRow({ onOpen, onRequestDelete, ...content }: SwipeableRowProps): ReactNode {
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);
  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      renderRightActions={renderDeleteHint}
      childrenContainerStyle={styles.row}
      onSwipeableWillOpen={() => {
        swipeableRef.current?.close();
        onRequestDelete();
      }}
    >
      {/* A swipe cancels gesture-handler's Pressable, but not React Native's. */}
      <Pressable
        role="button"
        testID="row-record"
        onPress={onOpen}
        style={({ pressed }) => [styles.target, pressed && styles.pressed]}
      >
        <RowContent {...content} />
      </Pressable>
      <IconButton
        icon={Trash}
        label={`Delete ${content.title}`}
        color="textMuted"
        testID="action-deleteRecord"
        onPress={onRequestDelete}
      />
    </Swipeable>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', backgroundColor: colors.surface },
  target: { flex: 1, paddingLeft: spacing.md },
  pressed: { opacity: 0.6 },
  deleteHint: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    backgroundColor: colors.errorSurface,
  },
}));
