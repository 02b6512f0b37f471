import { CANONICAL_FORMAT } from '../numberFormat';
import { applyKeypadEdit } from './keypadEdit';

function createEdit(key) {
  if (key === 'backspace' || key === 'clear') return { type: key };
  if (key === '+1/16') return { type: 'addSixteenth' };
  if (key.includes('/')) return { type: 'setFraction', fraction: key };
  return /[a-z]/.test(key)
    ? { type: 'setUnit', unit: key }
    : { type: 'insert', text: key.replace('×', ' × ') };
}

test.each([
  ['16', 'in', '9 1/2', '9 1/2'],
  ['16', 'in', '9 1/2 3/8', '9 3/8'],
  ['16', 'in', '3/4', '3/4'],
  ['16', 'in', '9 . 7 1/4', '9 1/4'],
  ['16', 'in', '1 5/8 +1/16', '1 11/16'],
  ['16', 'in', '9 7/8 +1/16 +1/16', '10'],
  ['11.81', 'in', '+1/16', '11 13/16'],
  ['16', 'in', '9 1/2 backspace', '9'],
  ['400', 'mm', 'backspace', ''],
  ['3 3/8', 'mm', '4', '4 in'],
  ['25 cm', 'mm', '2 8', '28 cm'],
  ['1 3/8', 'mm', 'backspace 3 5', '35'],
  ['400', 'mm', '1 2 clear 5', '5'],
  ['900', 'mm', 'in 3 6', '36 in'],
  ['', 'mm', 'in 3 6', '36 in'],
  ['900', 'mm', '3 6 in', '36 in'],
  ['900', 'mm', '3 in backspace 5', '5'],
  ['35', 'mm', 'in 1 3/8', '1 3/8'],
  ['1 15/16', 'mm', '+1/16', '2 in'],
  ['400', 'mm', '4 0 cm mm', '40'],
  ['400', 'mm', '4 0 × 3 0 × 2 5 cm', '40 × 30 × 25 cm'],
  ['35', 'mm', 'in 1 3/8 backspace', '1 in'],
])('selected %j on a %s screen, then keys %s, gives %j', (text, unit, keys, expected) => {
  const finalState = keys
    .split(' ')
    .reduce(
      (state, key) => applyKeypadEdit(state, createEdit(key), { numberFormat: CANONICAL_FORMAT, unit }),
      { text, selection: { start: 0, end: text.length } },
    );
  expect(finalState.text).toBe(expected);
});
