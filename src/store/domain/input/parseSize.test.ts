import { CANONICAL_FORMAT } from '../numberFormat';
import { parseSize } from './parseSize';

function readSize(text, unit = 'mm') {
  const size = parseSize(text, ['length', 'width', 'height'], { numberFormat: CANONICAL_FORMAT, unit });
  return size?.isValid ? size.entries.map(([, entry]) => entry.text).join('|') : size?.message;
}

test.each([
  ['400x300x250', 'mm', '400|300|250'],
  ['400 X 300 X 250 MM', 'mm', '400|300|250'],
  ['400x300x250mm', 'in', '400 mm|300 mm|250 mm'],
  ['40*30*25 cm', 'mm', '40 cm|30 cm|25 cm'],
  ['400\t300\t250', 'mm', '400|300|250'],
  ['9½ × 6¼ × 3⅜', 'in', '9 1/2|6 1/4|3 3/8'],
  ['12 x 10 x 8½', 'mm', '12 in|10 in|8 1/2'],
  ['12"x10"x8"', 'in', '12|10|8'],
  ['40cm x 300mm x 10in', 'mm', '40 cm|300|10 in'],
  ['H250 x L400 x W300', 'mm', '400|300|250'],
  ['30W x 25H x 40L cm', 'mm', '40 cm|30 cm|25 cm'],
  ['Width: 300 x length = 400 x 250', 'mm', '400|300|250'],
  ['8" (H) x 12" (L) x 10" (B)', 'in', '12|10|8'],
  ['L.400 x W. 300 x H-250', 'mm', '400|300|250'],
  ['400,5x300x250', 'mm', '400.5|300|250'],
])('reads %j on a %s screen', (text, unit, expected) => {
  expect(readSize(text, unit)).toBe(expected);
});

test.each([
  ['400x300', 'Height is missing from this size'],
  ['400xx250', 'Width is missing from this size'],
  ['L400 x L300 x H250', 'Width is missing from this size'],
  ['400x0x250', 'Width: Must be more than 0 mm'],
  ['1,250x300x250', 'Length: 1250 or 1.25?'],
  ['12x10x91/2', 'Height: Did you mean 9 1/2?'],
  ['40cm x 300 x 250', 'Width: Add its unit'],
  ['1x2x3x4', 'Too many values: enter length × width × height'],
])('refuses %j and names the part', (text, expected) => {
  expect(readSize(text)).toBe(expected);
});

test('a single length is not a size', () => {
  expect(readSize('400 mm')).toBeUndefined();
});
