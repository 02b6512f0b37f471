import { EMPTY_HISTORY_FILTER, groupRecordsByDay, isFilterActive, updateHistoryFilter } from './history';

const createFilter = (members) => ({ ...EMPTY_HISTORY_FILTER, ...members });

test.each([
  [{ source: 'carton' }, { status: 'sent' }, { status: 'sent' }],
  [{ status: 'sent' }, { source: 'carton' }, { source: 'carton' }],
  [{ status: 'sent' }, { source: 'quotation' }, { source: 'quotation', status: 'sent' }],
  [{ toDate: '2026-03-09' }, { fromDate: '2026-03-10' }, { fromDate: '2026-03-10' }],
  [{ fromDate: '2026-03-10' }, { toDate: '2026-03-09' }, { toDate: '2026-03-09' }],
  [{ fromDate: '2026-03-10' }, { toDate: '2026-03-10' }, { fromDate: '2026-03-10', toDate: '2026-03-10' }],
])('the filter %j with the change %j becomes %j', (initial, changes, expected) => {
  expect(updateHistoryFilter(createFilter(initial), changes)).toEqual(createFilter(expected));
});

test('blank search text is not an active filter', () => {
  expect(isFilterActive(createFilter({ searchText: '  ' }))).toBe(false);
  expect(isFilterActive(createFilter({ searchText: '0' }))).toBe(true);
  expect(isFilterActive(createFilter({ toDate: '2026-03-10' }))).toBe(true);
});

test('records are grouped at local midnight', () => {
  const midnight = new Date(2026, 2, 10).getTime();
  const records = [null, midnight + 1, midnight, midnight - 1].map((updatedAt, id) => ({
    kind: 'calculation',
    id,
    updatedAt,
  }));
  expect(groupRecordsByDay(records)).toMatchObject([
    { type: 'heading', timestamp: null },
    { key: 'calculation/0', isFirstOfDay: true, isLastOfDay: true },
    { type: 'heading', key: '2026-03-10' },
    { key: 'calculation/1', isFirstOfDay: true, isLastOfDay: false },
    { key: 'calculation/2', isFirstOfDay: false, isLastOfDay: true },
    { type: 'heading', key: '2026-03-09' },
    { key: 'calculation/3', isFirstOfDay: true, isLastOfDay: true },
  ]);
});
