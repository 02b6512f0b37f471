import Trash from 'lucide-react-native/icons/trash';
import { useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { RowContent, type RowContentProps } from '../ui/ListRow';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';
import { createStylesHook } from '../ui/theme';
import { spacing } from '../ui/tokens';

interface SwipeableRowProps extends RowContentProps {
  deleteLabel: string;
  onOpen: () => void;
  onRequestDelete: () => void;
}

/** Critically damped. The default spring takes a second to settle, and the row ignores presses until it has. */
const SPRING_OPTIONS = { mass: 1, stiffness: 1600, damping: 80 };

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

/** A swipe to the left does what the delete button does. The row never stays open. */
export function SwipeableRow({
  deleteLabel,
  onOpen,
  onRequestDelete,
  ...content
}: SwipeableRowProps): ReactNode {
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const isSwipingRef = useRef(false);
  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      animationOptions={SPRING_OPTIONS}
      renderRightActions={renderDeleteHint}
      childrenContainerStyle={styles.row}
      onSwipeableOpenStartDrag={() => (isSwipingRef.current = true)}
      onSwipeableClose={() => (isSwipingRef.current = false)}
      onSwipeableWillOpen={() => {
        swipeableRef.current?.close();
        onRequestDelete();
      }}
    >
      <Pressable
        testID="row-record"
        // The row moves with the finger, so a swipe ends inside it and would also count as a press.
        onPress={() => !isSwipingRef.current && onOpen()}
        style={styles.target}
      >
        <RowContent {...content} />
      </Pressable>
      <IconButton
        icon={Trash}
        label={deleteLabel}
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
  deleteHint: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    backgroundColor: colors.errorSurface,
  },
}));
