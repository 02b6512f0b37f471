import { createContext, use, useMemo, useRef, useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScrollAreaContext } from '../ui/ScrollArea';
import { spacing } from '../ui/tokens';
import { FieldMessage, type FieldMessageProps } from './FieldMessage';

interface FieldRowControl {
  /** The focused field's message goes first, where the keypad cannot hide it. Returns the function that removes it. */
  showMessage: (message: FieldMessageProps, isFocused: boolean) => () => void;
  /** Keeps the row and its messages visible. Returns the function that ends that. */
  keepVisible: () => () => void;
}

export const FieldRowContext = createContext<FieldRowControl | null>(null);

/** Sets fields side by side, wrapping when there is no room, with their messages at full width below. */
export function FieldRow({ children }: PropsWithChildren): ReactNode {
  const scrollArea = use(ScrollAreaContext);
  const rowRef = useRef<View>(null);
  const hasFocusRef = useRef(false);
  const [messages, setMessages] = useState<FieldMessageProps[]>([]);

  const control = useMemo<FieldRowControl>(() => {
    function setHasFocus(hasFocus: boolean): void {
      hasFocusRef.current = hasFocus;
      scrollArea?.keepVisible(hasFocus ? rowRef.current : null);
    }
    return {
      showMessage(message, isFocused) {
        setMessages((current) => (isFocused ? [message, ...current] : [...current, message]));
        return () => setMessages((current) => current.filter((candidate) => candidate !== message));
      },
      keepVisible() {
        setHasFocus(true);
        return () => setHasFocus(false);
      },
    };
  }, [scrollArea]);

  return (
    <FieldRowContext value={control}>
      <View
        ref={rowRef}
        style={styles.row}
        onLayout={() => hasFocusRef.current && scrollArea?.keepVisible(rowRef.current)}
      >
        <View style={styles.fields}>{children}</View>
        {messages.map((message) => (
          <FieldMessage
            key={message.testID}
            {...message}
            label={Array.isArray(children) ? message.label : undefined}
          />
        ))}
      </View>
    </FieldRowContext>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs },
  fields: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', gap: spacing.sm },
});
