import { createContext, useMemo, useRef, type PropsWithChildren, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { centeredColumn, spacing } from './tokens';

interface ScrollAreaControl {
  /** Scrolls `view` into the viewport, and again whenever the viewport resizes. Null ends that. */
  keepVisible: (view: View | null) => void;
}

export const ScrollAreaContext = createContext<ScrollAreaControl | null>(null);

/** The scrolling column of a screen. It keeps the focused field above the keypad or the system keyboard. */
export function ScrollArea({ children }: PropsWithChildren): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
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
          if (offset !== viewport.offset) scrollViewRef.current?.scrollTo({ y: offset, animated: false });
        });
      },
    }),
    [],
  );

  return (
    <ScrollAreaContext value={control}>
      <ScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onScroll={(event) => {
          viewportRef.current.offset = event.nativeEvent.contentOffset.y;
        }}
        onLayout={(event) => {
          viewportRef.current.height = event.nativeEvent.layout.height;
          control.keepVisible(targetRef.current);
        }}
      >
        <View ref={contentRef} collapsable={false} style={styles.content}>
          {children}
        </View>
      </ScrollView>
    </ScrollAreaContext>
  );
}

const styles = StyleSheet.create({
  content: { ...centeredColumn, gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
});
