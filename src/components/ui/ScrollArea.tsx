import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import {
  createContext,
  useCallback,
  useMemo,
  useRef,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { centeredColumn, spacing } from './tokens';

interface ScrollAreaControl {
  /** Scrolls `view` into the viewport, and again whenever the viewport resizes. Null ends that. */
  keepVisible: (view: View | null) => void;
}

type ScrollProps = Pick<
  ScrollViewProps,
  'keyboardShouldPersistTaps' | 'scrollEventThrottle' | 'onScroll' | 'onLayout'
>;

export const ScrollAreaContext = createContext<ScrollAreaControl | null>(null);

/** Returns the column of `children`, which must start the scrolling content, and the props of its scroll view. */
function useScrollColumn(
  children: ReactNode,
  scrollToOffset: (offset: number) => void,
): { column: ReactElement; scrollProps: ScrollProps } {
  const contentRef = useRef<View>(null);
  const targetRef = useRef<View | null>(null);
  const viewportRef = useRef({ offset: 0, height: 0 });

  const control = useMemo<ScrollAreaControl>(
    () => ({
      keepVisible(view) {
        targetRef.current = view;
        if (!view || !contentRef.current) return;
        view.measureLayout(contentRef.current, (_left, top, _width, height) => {
          const viewport = viewportRef.current;
          const minimumOffset = top + height + spacing.sm - viewport.height;
          const offset = Math.min(Math.max(viewport.offset, minimumOffset), top - spacing.sm);
          if (offset !== viewport.offset) scrollToOffset(offset);
        });
      },
    }),
    [scrollToOffset],
  );

  return {
    column: (
      <ScrollAreaContext value={control}>
        <View ref={contentRef} collapsable={false} style={styles.content}>
          {children}
        </View>
      </ScrollAreaContext>
    ),
    scrollProps: {
      keyboardShouldPersistTaps: 'handled',
      scrollEventThrottle: 16,
      onScroll(event) {
        viewportRef.current.offset = event.nativeEvent.contentOffset.y;
      },
      onLayout(event) {
        viewportRef.current.height = event.nativeEvent.layout.height;
        control.keepVisible(targetRef.current);
      },
    },
  };
}

/** The scrolling column of a screen. It keeps the focused field above the keypad or the system keyboard. */
export function ScrollArea({ children }: PropsWithChildren): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const scrollToOffset = useCallback(
    (y: number) => scrollViewRef.current?.scrollTo({ y, animated: false }),
    [],
  );
  const { column, scrollProps } = useScrollColumn(children, scrollToOffset);
  return (
    <ScrollView {...scrollProps} ref={scrollViewRef} contentContainerStyle={styles.container}>
      {column}
    </ScrollView>
  );
}

type ListScrollAreaProps<TItem> = PropsWithChildren<Pick<FlashListProps<TItem>, 'data' | 'renderItem'>>;

/**
 * A `ScrollArea` whose `children` are followed by a virtualised list. FlatList stops rendering rows below a header that
 * is taller than its render window, so this is a FlashList.
 */
export function ListScrollArea<TItem>({ children, ...listProps }: ListScrollAreaProps<TItem>): ReactNode {
  const listRef = useRef<FlashListRef<TItem>>(null);
  const scrollToOffset = useCallback(
    (offset: number) => listRef.current?.scrollToOffset({ offset, animated: false }),
    [],
  );
  const { column, scrollProps } = useScrollColumn(children, scrollToOffset);
  return (
    <FlashList
      {...listProps}
      {...scrollProps}
      ref={listRef}
      ListHeaderComponent={column}
      ListHeaderComponentStyle={styles.container}
      // The default holds a row in place, which would move the focused field when the column resizes.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  // In a column container, Chromium lays out every card again on any text change.
  container: { flexDirection: 'row', alignItems: 'flex-start', justifyContent: 'center' },
  content: { ...centeredColumn, gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
  list: { ...centeredColumn, paddingBottom: spacing.sm },
});
