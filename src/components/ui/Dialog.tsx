import X from 'lucide-react-native/icons/x';
import { useLayoutEffect, type PropsWithChildren, type ReactNode } from 'react';
import { Keyboard, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './IconButton';
import { ModalWindow } from './ModalWindow';
import { Text } from './Text';
import { createStylesHook } from './theme';
import { centeredColumn, radius, spacing } from './tokens';

interface DialogProps extends PropsWithChildren {
  title: string;
  onClose: () => void;
  /** Buttons that stay below the scrolling content. */
  actions?: ReactNode;
  /** Gives the content the full height and no scroll view, for a virtualised list. */
  hasList?: boolean;
  /** Keeps a stray tap outside the sheet from discarding typed text. */
  ignoresBackdrop?: boolean;
}

/** A modal sheet at the bottom edge, within reach of a thumb. It is open for as long as it is mounted. */
export function Dialog({
  title,
  onClose,
  actions,
  hasList = false,
  ignoresBackdrop = false,
  children,
}: DialogProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  useLayoutEffect(() => Keyboard.dismiss(), []);
  return (
    <ModalWindow label={title} onClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.overlay, { paddingTop: insets.top + spacing.xl }]}
      >
        <View
          tabIndex={-1}
          style={[styles.sheet, hasList && styles.listSheet, { paddingBottom: insets.bottom + spacing.lg }]}
        >
          <View style={styles.header}>
            <Text role="heading" size="title" weight="semibold" numberOfLines={3} style={styles.title}>
              {title}
            </Text>
            <IconButton
              icon={X}
              label="Close"
              color="textMuted"
              testID="action-closeDialog"
              onPress={onClose}
            />
          </View>
          {hasList ? (
            <View style={[styles.list, styles.content]}>{children}</View>
          ) : (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          )}
          {actions && <View style={styles.actions}>{actions}</View>}
        </View>
        {/* After the sheet, so that the sheet is the first focusable element. */}
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={ignoresBackdrop ? () => Keyboard.dismiss() : onClose}
          style={StyleSheet.absoluteFill}
        />
      </KeyboardAvoidingView>
    </ModalWindow>
  );
}

const useStyles = createStylesHook((colors) => ({
  overlay: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  sheet: {
    ...centeredColumn,
    zIndex: 1,
    // The sheet takes the initial focus, so that no button looks selected.
    outlineStyle: 'solid',
    outlineWidth: 0,
    flexShrink: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    backgroundColor: colors.surface,
  },
  listSheet: { flex: 1, maxHeight: 600 },
  list: { flex: 1 },
  header: { flexDirection: 'row', alignItems: 'center', padding: spacing.sm, paddingLeft: spacing.lg },
  title: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
  actions: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
}));
