import fc from 'fast-check';
import { parseTypedNumber } from './numberInput';

it.each([
  ['29', 29],
  ['२९', 29],
  [' 1 20 ', 120],
  ['42,5', 42.5],
  ['४२.५', 42.5],
  ['\u200e98', 98],
])('parses %j as %d', (text, expected) => {
  expect(parseTypedNumber(text)).toBe(expected);
});

it.each(['', ' ', 'abc', '-5', '1e3', '1,2,3', '120/80', '0x10'])(
  'refuses %j',
  text => {
    expect(parseTypedNumber(text)).toBeNull();
  },
);

it('never returns NaN', () => {
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(...'01९., e-') }), text => {
      expect(parseTypedNumber(text)).not.toBeNaN();
    }),
  );
});
