import { useIsFocused } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { create } from 'zustand';
import { Pressable } from './Pressable';
import { Text } from './Text';
import { createStylesHook } from './theme';
import { centeredColumn, MAX_CONTENT_WIDTH, MIN_TOUCH_SIZE, radius, spacing } from './tokens';

interface SnackbarState {
  notification: { message: string; onUndo?: () => void } | null;
}

const DURATION_MS = 3000;
const UNDO_DURATION_MS = 10_000;

const useSnackbarStore = create<SnackbarState>(() => ({ notification: null }));

let timeoutId: ReturnType<typeof setTimeout> | undefined;

/** Confirms a completed action on whichever screen has focus. */
export function showSnackbar(message: string, onUndo?: () => void): void {
  useSnackbarStore.setState({ notification: { message, onUndo } });
  AccessibilityInfo.announceForAccessibility(message);
  clearTimeout(timeoutId);
  timeoutId = setTimeout(hideSnackbar, onUndo ? UNDO_DURATION_MS : DURATION_MS);
}

export function hideSnackbar(): void {
  useSnackbarStore.setState({ notification: null });
}

export function Snackbar(): ReactNode {
  const styles = useStyles();
  const isFocused = useIsFocused();
  const notification = useSnackbarStore((state) => (isFocused ? state.notification : null));

  useEffect(() => {
    // An undo belongs to the screen that offered it.
    if (!notification?.onUndo) return;
    return () => {
      if (useSnackbarStore.getState().notification === notification) hideSnackbar();
    };
  }, [notification]);

  if (!notification) return null;
  const { message, onUndo } = notification;
  return (
    <View style={styles.anchor}>
      <View testID="snackbar" style={styles.snackbar}>
        <View style={styles.message}>
          <Text color="background" numberOfLines={3}>
            {message}
          </Text>
        </View>
        {onUndo && (
          <Pressable
            testID="action-undo"
            style={styles.action}
            onPress={() => {
              hideSnackbar();
              onUndo();
            }}
          >
            <Text weight="semibold" color="background">
              Undo
            </Text>
          </Pressable>
        )}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  anchor: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    bottom: spacing.sm,
    pointerEvents: 'box-none',
  },
  snackbar: {
    ...centeredColumn,
    maxWidth: MAX_CONTENT_WIDTH - 2 * spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.text,
    pointerEvents: 'box-none',
  },
  message: { flex: 1, paddingHorizontal: spacing.lg, paddingVertical: spacing.md, pointerEvents: 'none' },
  action: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: spacing.lg },
}));
