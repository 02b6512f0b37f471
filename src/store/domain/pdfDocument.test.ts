import * as fc from 'fast-check';
import { createPdfFileName, selectPageSize } from './pdfDocument';

test.each([
  ['Q-0007', 'Acme Foods', 'Q-0007 Acme Foods.pdf'],
  ['SB/26-27/0007', 'M/s. A&B "Exports" Ltd.', 'SB-26-27-0007 M-s. A&B Exports Ltd.pdf'],
  ['../../0007', 'محمد ٹریڈرز', '0007 محمد ٹریڈرز.pdf'],
  ['#0007', '???', '0007.pdf'],
])('names the PDF of %s for %s', (number, clientName, expected) => {
  expect(createPdfFileName(number, clientName)).toBe(expected);
});

test('any prefix and client name give a safe file name that keeps the sequence', () => {
  const unit = fc.constantFrom(...'a ./\\:*?"<>|%#\n\0\u202eक📦');
  const textArbitrary = fc.oneof(
    fc.string({ unit, maxLength: 200, size: 'max' }),
    fc.constant('क'.repeat(200)),
  );
  fc.assert(
    fc.property(textArbitrary, textArbitrary, (prefix, clientName) => {
      const fileName = createPdfFileName(`${prefix}0007`, clientName);
      expect(fileName).toMatch(/^(?![. ]).*0007.*\.pdf$/);
      expect(fileName).not.toMatch(/[/\\:*?"<>|%#\p{C}]/u);
      expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
    }),
  );
});

test('selects Letter in the US and Canada only', () => {
  expect(['US', 'CA', 'IN', null].map(selectPageSize)).toEqual(['letter', 'letter', 'A4', 'A4']);
});
