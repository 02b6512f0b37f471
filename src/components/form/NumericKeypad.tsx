import debounce from 'lodash/debounce';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Delete from 'lucide-react-native/icons/delete';
import KeyboardIcon from 'lucide-react-native/icons/keyboard';
import { memo, useEffect, useState, type ReactNode } from 'react';
import { BackHandler, Keyboard, Platform, useWindowDimensions, View } from 'react-native';
import { getDecimalSeparator } from '../../store/domain/numberFormat';
import { keepFocusProps } from '../ui/Pressable';
import { useFormatter } from '../ui/formatterContext';
import { createStylesHook } from '../ui/theme';
import { centeredColumn, MIN_TOUCH_SIZE } from '../ui/tokens';
import { KeypadKey } from './KeypadKey';
import type { KeypadCommand, KeypadLayout, KeypadStore } from './keypadStore';

const EIGHTHS = ['1/8', '1/4', '3/8', '1/2', '5/8', '3/4', '7/8'];
const LENGTH_UNITS = ['mm', 'cm', 'in'] as const;
const SHORT_WINDOW_HEIGHT = 700;

/** Bridges the gap between one field's blur and the next one's focus, and outlasts the tap that ended editing. */
const CLOSE_DELAY_MS = 150;

const KeyGrid = memo(function KeyGrid({
  store,
  mode,
  acceptsSize,
}: KeypadLayout & { store: KeypadStore }): ReactNode {
  const styles = useStyles();
  const decimalSeparator = getDecimalSeparator(useFormatter().numberFormat);
  const rowStyle = [styles.row, useWindowDimensions().height < SHORT_WINDOW_HEIGHT && styles.shortRow];
  const bindCommand = (command: KeypadCommand) => (): void => store.getState().target?.runCommand(command);
  const bindInsert = (text: string): (() => void) => bindCommand({ type: 'insert', text });
  const renderDigits = (digits: string[]): ReactNode =>
    digits.map((digit) => <KeypadKey key={digit} name={digit} onActivate={bindInsert(digit)} />);

  function openSystemKeyboard(): void {
    store.getState().target?.runCommand({ type: 'openSystemKeyboard' });
    store.setState({ target: null });
  }

  function renderModeKey(): ReactNode {
    if (mode === 'in')
      return <KeypadKey name="+1/16" variant="function" onActivate={bindCommand({ type: 'addSixteenth' })} />;
    return acceptsSize ? (
      <KeypadKey name="times" label="×" onActivate={bindInsert(' × ')} />
    ) : (
      renderDigits(['00'])
    );
  }

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      Keyboard.dismiss();
      return true;
    });
    return () => subscription.remove();
  }, []);

  return (
    <View role="group" aria-label="Keypad" testID="keypad" style={styles.keypad} {...keepFocusProps}>
      {mode === 'in' && (
        <View style={rowStyle}>
          {EIGHTHS.map((fraction) => (
            <KeypadKey
              key={fraction}
              name={fraction}
              variant="accent"
              onActivate={bindCommand({ type: 'setFraction', fraction })}
            />
          ))}
        </View>
      )}
      {(mode === 'mm' || mode === 'cm') && (
        <View style={rowStyle}>
          {LENGTH_UNITS.map((unit) => (
            <KeypadKey
              key={unit}
              name={unit}
              variant="accent"
              actsOnRelease
              onActivate={bindCommand({ type: 'setUnit', unit })}
            />
          ))}
        </View>
      )}
      <View style={rowStyle}>
        {renderDigits(['1', '2', '3'])}
        <KeypadKey
          name="backspace"
          label="Backspace, hold to clear"
          icon={Delete}
          onActivate={bindCommand({ type: 'backspace' })}
          onLongPress={bindCommand({ type: 'clear' })}
        />
      </View>
      <View style={rowStyle}>
        {renderDigits(['4', '5', '6'])}
        {renderModeKey()}
      </View>
      <View style={rowStyle}>
        {renderDigits(['7', '8', '9'])}
        <KeypadKey
          name="keyboard"
          label="Use the phone's keyboard"
          icon={KeyboardIcon}
          actsOnRelease
          onActivate={openSystemKeyboard}
        />
      </View>
      <View style={rowStyle}>
        <KeypadKey
          name="decimal"
          label={decimalSeparator}
          disabled={mode === 'integer'}
          onActivate={bindInsert(decimalSeparator)}
        />
        {renderDigits(['0'])}
        <KeypadKey
          name="hide"
          label="Hide keypad"
          icon={ChevronDown}
          actsOnRelease
          onActivate={() => Keyboard.dismiss()}
        />
        <KeypadKey name="next" label="Next" variant="primary" onActivate={bindCommand({ type: 'next' })} />
      </View>
    </View>
  );
});

/** The keypad of the numeric field that has focus. */
export function NumericKeypad({ store }: { store: KeypadStore }): ReactNode {
  const [layout, setLayout] = useState<KeypadLayout | null>(() => store.getState().target);
  useEffect(() => {
    const closeKeypad = debounce(() => setLayout(null), CLOSE_DELAY_MS);
    const unsubscribe = store.subscribe(({ target }) => {
      if (!target) return closeKeypad();
      closeKeypad.cancel();
      setLayout(target);
    });
    return () => {
      unsubscribe();
      closeKeypad.cancel();
    };
  }, [store]);
  return layout && <KeyGrid store={store} mode={layout.mode} acceptsSize={layout.acceptsSize} />;
}

const useStyles = createStylesHook((colors) => ({
  keypad: { padding: 3, backgroundColor: colors.surfaceMuted },
  row: { ...centeredColumn, height: 52, flexDirection: 'row' },
  shortRow: { height: MIN_TOUCH_SIZE },
}));
