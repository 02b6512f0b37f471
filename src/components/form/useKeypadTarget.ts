import { use, useCallback, useEffect, useLayoutEffect, useRef } from 'react';
import { KeypadContext, type KeypadTarget } from './keypadStore';

interface KeypadConnection {
  connect: () => void;
  disconnect: () => void;
}

/** Connects a field to the screen's keypad. Returns null on a screen that has none. */
export function useKeypadTarget({
  name,
  mode,
  acceptsSize,
  runCommand,
}: KeypadTarget): KeypadConnection | null {
  const store = use(KeypadContext);
  const runCommandRef = useRef(runCommand);
  useLayoutEffect(() => {
    runCommandRef.current = runCommand;
  });

  const connect = useCallback(() => {
    store?.setState({
      target: { name, mode, acceptsSize, runCommand: (command) => runCommandRef.current(command) },
    });
  }, [store, name, mode, acceptsSize]);

  const disconnect = useCallback(() => {
    if (store?.getState().target?.name === name) store.setState({ target: null });
  }, [store, name]);

  useLayoutEffect(() => {
    if (store?.getState().target?.name === name) connect();
  }, [store, name, connect]);
  useEffect(() => disconnect, [disconnect]);

  return store && { connect, disconnect };
}
