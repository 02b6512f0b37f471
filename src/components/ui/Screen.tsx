import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './IconButton';
import { Snackbar } from './Snackbar';
import { Text } from './Text';
import { createStylesHook } from './theme';
import { centeredColumn, MAX_BAR_FONT_SCALE, spacing } from './tokens';

interface ScreenProps extends PropsWithChildren {
  title: string;
  /** A tab has a larger title, no Back button, and the tab bar in its bottom safe area. */
  isTab?: boolean;
  headerIcon?: ReactNode;
  headerActions?: ReactNode;
  /** Stays below the content and above the system keyboard. */
  footer?: ReactNode;
}

const LONG_TITLE_LENGTH = 14;

export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** The frame of every screen: safe areas, header, snackbar, footer and room for the system keyboard. */
export function Screen({
  title,
  isTab = false,
  headerIcon,
  headerActions,
  footer,
  children,
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomInset = isTab ? 0 : insets.bottom;
  const pushedTitleSize = headerActions && title.length > LONG_TITLE_LENGTH ? 'heading' : 'title';
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <View style={[styles.header, isTab && styles.tabHeader]}>
        {isTab ? (
          headerIcon
        ) : (
          <IconButton icon={ChevronLeft} label="Back" testID="action-back" onPress={navigateBack} />
        )}
        <Text
          role="heading"
          size={isTab ? 'display' : pushedTitleSize}
          weight="semibold"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.fill}
        >
          {title}
        </Text>
        {headerActions}
      </View>
      <View style={styles.fill}>
        {children}
        <Snackbar />
      </View>
      <View style={[footer ? styles.footer : null, { paddingBottom: bottomInset }]}>{footer}</View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  header: {
    ...centeredColumn,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.xs,
  },
  tabHeader: { minHeight: 72, gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  footer: { borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
}));
