import { createContext, use } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';
import type { KeypadEdit } from '../../store/domain/input/keypadEdit';
import type { LengthUnit } from '../../store/domain/length';

export type KeypadMode = 'integer' | 'decimal' | LengthUnit;

export type KeypadCommand = KeypadEdit | { type: 'next' } | { type: 'openSystemKeyboard' };

export interface KeypadLayout {
  mode: KeypadMode;
  acceptsSize: boolean;
}

/** The field that receives the keys. */
export interface KeypadTarget extends KeypadLayout {
  name: string;
  runCommand: (command: KeypadCommand) => void;
}

export type KeypadStore = StoreApi<{ target: KeypadTarget | null }>;

export function createKeypadStore(): KeypadStore {
  return createStore<{ target: KeypadTarget | null }>(() => ({ target: null }));
}

/** Numeric fields outside a provider use the system's decimal pad. */
export const KeypadContext = createContext<KeypadStore | null>(null);

export function useIsKeypadTarget(name: string): boolean {
  const store = use(KeypadContext);
  if (!store) throw new Error(`useIsKeypadTarget("${name}") requires a KeypadContext provider`);
  return useStore(store, ({ target }) => target?.name === name);
}
