import fc from 'fast-check';
import {
  decodeHeartRate,
  decodeOximeter,
  decodeTemperature,
} from './measurements';
import { readFloat, readSfloat } from './medicalFloat';

const parseHex = (hex: string) => Buffer.from(hex.replace(/ /g, ''), 'hex');

describe('readSfloat', () => {
  it.each([
    ['5f 00', 95],
    ['b9 f3', 95.3],
    ['07 20', 700],
    ['fb ff', -0.5],
    ['03 08', -2045],
    ['00 f8', -204.8],
  ])('reads %s as %d', (hex, expected) => {
    expect(readSfloat(parseHex(hex), 0)).toBe(expected);
  });

  it('has exactly five words without a value', () => {
    const words = [...Array(0x10000).keys()].filter(
      word => readSfloat(Uint8Array.of(word, word >> 8), 0) === null,
    );

    expect(words).toEqual([0x07fe, 0x07ff, 0x0800, 0x0801, 0x0802]);
  });
});

describe('readFloat', () => {
  it.each([
    ['55 01 00 ff', 34.1],
    ['9c ff ff fe', -1],
    ['ff ff 7f 00', null],
  ])('reads %s as %s', (hex, expected) => {
    expect(readFloat(parseHex(hex), 0)).toBe(expected);
  });
});

describe('decodeHeartRate', () => {
  it.each([
    ['00 3e', { bpm: 62, hasContact: null, rrIntervalsMs: [] }],
    ['07 04 01', { bpm: 260, hasContact: true, rrIntervalsMs: [] }],
    ['1c 50 10 00 00 03', { bpm: 80, hasContact: false, rrIntervalsMs: [750] }],
  ])('decodes %s', (hex, expected) => {
    expect(decodeHeartRate(parseHex(hex))).toEqual(expected);
  });

  it.each(['', '00', '01 3e', '08 3e 01', '10 3e 00'])(
    'rejects the truncated value "%s"',
    hex => {
      expect(decodeHeartRate(parseHex(hex))).toBeNull();
    },
  );
});

describe('decodeTemperature', () => {
  it('converts Fahrenheit', () => {
    expect(decodeTemperature(parseHex('01 5f 00 00 00'))?.celsius).toBe(35);
  });

  it('reads the timestamp as Indian time, and the site after it', () => {
    expect(
      decodeTemperature(parseHex('06 22 00 00 00 eb 07 01 0b 17 3b 00 04')),
    ).toEqual({
      celsius: 34,
      measuredAt: Date.parse('2027-01-11T23:59+05:30'),
      site: 4,
    });
  });

  it('has no timestamp for 30 February', () => {
    const value = parseHex('02 22 00 00 00 eb 07 02 1e 08 00 00');

    expect(decodeTemperature(value)?.measuredAt).toBeNull();
  });

  it('rejects a value without the site that its flags announce', () => {
    expect(decodeTemperature(parseHex('04 22 00 00 00'))).toBeNull();
  });
});

describe('decodeOximeter', () => {
  it.each([
    ['00 5e 00 50 00', true],
    ['05 5e 00 50 00 ff ff ff ff 80 00', true],
    ['04 5e 00 50 00 00 40', false],
    ['0c 5e 00 50 00 00 00 20 00 00', false],
  ])('decodes %s with reliability %s', (hex, isReliable) => {
    expect(decodeOximeter(parseHex(hex))).toEqual({
      spo2: 94,
      pulse: 80,
      isReliable,
    });
  });

  it('rejects a value without the amplitude that its flags announce', () => {
    expect(decodeOximeter(parseHex('10 5e 00 50 00'))).toBeNull();
  });
});

it('decodes any bytes to null or to finite numbers', () => {
  fc.assert(
    fc.property(fc.uint8Array({ maxLength: 24, size: 'max' }), value => {
      const fields = [decodeHeartRate, decodeTemperature, decodeOximeter]
        .flatMap(decode => Object.values(decode(value) ?? {}).flat())
        .filter(field => typeof field === 'number');

      expect(fields.every(Number.isFinite)).toBe(true);
    }),
    { numRuns: 3000 },
  );
});
