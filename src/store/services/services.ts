import { createContext, use, type ComponentType } from 'react';
import type { SqlConnection } from '../database/connection';
import type { LocalDate } from '../domain/localDate';
import type { PdfDocument } from '../domain/pdfDocument';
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

/** `presented` means that the system took over: it does not report whether anything was sent or printed. */
export type PdfOutcome = 'presented' | 'saved' | 'cancelled';
export type PdfAction = 'sharePdf' | 'printPdf' | 'savePdf';
export type PdfService = Record<PdfAction, (document: PdfDocument) => Promise<PdfOutcome>>;

export type ImagePickResult =
  { status: 'picked'; fileName: string } | { status: 'cancelled' | 'permissionDenied' | 'tooLarge' };

export interface ImageService {
  /** Lets the user pick a photo, and stores a downsized copy under a new file name. */
  pickImage: () => Promise<ImagePickResult>;
  /** Resolves to a data URL, or to null when the file is missing. */
  readImage: (fileName: string) => Promise<string | null>;
  deleteImagesExcept: (fileNames: readonly string[]) => Promise<void>;
}

export interface DocumentPreviewProps {
  document: PdfDocument;
}

/** Everything that differs between a phone and the development preview. An entry point passes it to `AppRoot`. */
export interface Services {
  openConnection: () => Promise<SqlConnection>;
  crashSink: CrashSink;
  /** Open for as long as it is mounted. */
  DatePicker: ComponentType<DatePickerProps>;
  DocumentPreview: ComponentType<DocumentPreviewProps>;
  pdf: PdfService;
  images: ImageService;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider');
  return services;
}
