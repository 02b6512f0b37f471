import groupBy from 'lodash/groupBy';
import type { CalculationListItem, Tool } from './calculation';
import { getLocalDate, type LocalDate } from './localDate';
import type { QuotationListItem, QuotationStatus } from './quotation';

export type RecordKind = 'calculation' | 'quotation';

/** A null member does not restrict the list. */
export interface HistoryFilter {
  searchText: string;
  /** One tool's calculations, or quotations. */
  source: Tool | 'quotation' | null;
  status: QuotationStatus | null;
  /** Both dates are inclusive. */
  fromDate: LocalDate | null;
  toDate: LocalDate | null;
}

export const EMPTY_HISTORY_FILTER: HistoryFilter = {
  searchText: '',
  source: null,
  status: null,
  fromDate: null,
  toDate: null,
};

interface RecordOfKind<TKind extends RecordKind, TContent> {
  kind: TKind;
  id: string;
  /** Null when the stored timestamp is unreadable. */
  updatedAt: number | null;
  /** Null when the record is unreadable. */
  content: TContent | null;
}

export type HistoryRecord =
  RecordOfKind<'calculation', CalculationListItem> | RecordOfKind<'quotation', QuotationListItem>;

export type HistoryListItem =
  | { type: 'heading'; key: string; timestamp: number | null }
  | { type: 'record'; key: string; record: HistoryRecord; isFirstOfDay: boolean; isLastOfDay: boolean };

export function isFilterActive({ searchText, ...choices }: HistoryFilter): boolean {
  return searchText.trim() !== '' || Object.values(choices).some(Boolean);
}

/** Applies `changes`, and drops each earlier choice that would contradict them and so match nothing. */
export function updateHistoryFilter(filter: HistoryFilter, changes: Partial<HistoryFilter>): HistoryFilter {
  const updated = { ...filter, ...changes };
  if (updated.status && updated.source && updated.source !== 'quotation')
    updated[changes.status ? 'source' : 'status'] = null;
  if (updated.fromDate && updated.toDate && updated.fromDate > updated.toDate)
    updated[changes.fromDate ? 'toDate' : 'fromDate'] = null;
  return updated;
}

/** Flattens `records`, which are sorted by time, into a heading for each local day followed by that day's records. */
export function groupRecordsByDay(records: readonly HistoryRecord[]): HistoryListItem[] {
  const recordsByDay = groupBy(records, ({ updatedAt }) =>
    updatedAt === null ? 'unknown' : getLocalDate(updatedAt),
  );
  return Object.entries(recordsByDay).flatMap(([day, dayRecords]): HistoryListItem[] => [
    { type: 'heading', key: day, timestamp: dayRecords[0]?.updatedAt ?? null },
    ...dayRecords.map((record, index) => ({
      type: 'record' as const,
      key: `${record.kind}/${record.id}`,
      record,
      isFirstOfDay: index === 0,
      isLastOfDay: index === dayRecords.length - 1,
    })),
  ]);
}
