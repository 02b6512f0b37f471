import { assert, constantFrom, nat, property, string } from 'fast-check';
import { createSearchText, listSearchForms } from './searchText';

const isFound = (fields, query) =>
  listSearchForms(query).some((form) => createSearchText(fields).includes(form));

test.each([
  ['Café Müller', 'CAFE MULLER'],
  ['Cafe', 'cafe\u0301'],
  ['Łódź Øresund', 'lodz oresund'],
  ['Bao bì Đông Á', 'bao bi dong a'],
  ['Straße', 'STRASSE'],
  ['İZMİR KAĞIT', 'izmir kağıt'],
  ['Упаковка', 'УПАКОВКА'],
  ['ΣΥΣΚΕΥΑΣΙΕΣ', 'συς'],
  ['गुप्ता पैकेजिंग', 'पैकेजिंग'],
  ['مصنع الكرتون', 'الكرتون'],
  ["O'Neil", 'o’neil'],
  ['Tile Works', '  tile   works '],
  ['PO-1234', '١٢٣٤'],
  ['400 × 300 × 250 mm', '400x300'],
  ['400 × 300 × 250 mm', '400*300*250mm'],
  ['400 × 300 × 250 mm', '400 X 300'],
  ['400 × 300 × 250 mm', '400 x'],
  ['400 × 300 × 250 mm', '400*'],
  ['Tray 400*300', '400 × 300'],
  ['400.5 × 300 mm', '400,5x300'],
  ['9 1/2 × 6 1/4 in', '9½x6¼'],
  ['9 1/2 × 6 1/4 in', '9-1/2 x 6-1/4'],
  ['16 in × 300 mm', '16in x 300mm'],
])('%s is found by %s', (field, query) => {
  expect(isFound([field], query)).toBe(true);
});

test.each([
  [['Box'], '*'],
  [['400 × 300 mm'], '400300'],
  [['9 1/2 in'], '91/2'],
  [['Star Amber'], 'ram'],
  [['Mango', 'Export'], 'mango export'],
  [['Mango', 'Export'], 'mango\nexport'],
  [['काम'], 'कम'],
])('%j is not found by %j', (fields, query) => {
  expect(isFound(fields, query)).toBe(false);
});

test('a blank query has no search form', () => {
  expect(listSearchForms(' \t\u00a0')).toEqual([]);
});

test.each([
  ['any script', 'grapheme'],
  ['size notation', constantFrom(...'0149 x×*,.-/½min"')],
])('every substring of a field in %s finds it, in either letter case', (_label, unit) => {
  assert(
    property(string({ unit }), nat(5), nat(5), (field, startIndex, extraLength) => {
      const substring = [...field].slice(startIndex, startIndex + 1 + extraLength).join('');
      return [substring, substring.toLowerCase(), substring.toUpperCase()].every(
        (query) => listSearchForms(query).length === 0 || isFound([field], query),
      );
    }),
  );
});
