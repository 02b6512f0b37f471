import { createContext, use, type ComponentType } from 'react';
import type { SqlConnection } from '../database/connection';
import type { LocalDate } from '../domain/localDate';
import type { CrashSink } from './crashSink';

export interface DatePickerProps {
  value: LocalDate;
  accentColor: string;
  colorScheme: 'light' | 'dark';
  /** Wraps a picker that has no dialog of its own. `onConfirm` belongs to its accepting button. */
  Frame: ComponentType<React.PropsWithChildren<{ onConfirm: () => void; onDismiss: () => void }>>;
  onPick: (date: LocalDate) => void;
  onDismiss: () => void;
}

/** Everything that differs between a phone and the development preview. An entry point passes it to `AppRoot`. */
export interface Services {
  openConnection: () => Promise<SqlConnection>;
  crashSink: CrashSink;
  /** Open for as long as it is mounted. */
  DatePicker: ComponentType<DatePickerProps>;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider');
  return services;
}
