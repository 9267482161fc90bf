import fc from 'fast-check';
import { normalizeText, tokenizeText, toPhoneticKey } from './normalizeText';

describe('normalizeText', () => {
  it.each([
    ['a combining nukta', 'ज\u093cहर', 'जहर'],
    ['a precomposed nukta letter', '\u095bहर', 'जहर'],
    ['a chandrabindu', 'साँस', 'सांस'],
    ['a zero-width joiner', 'दर्\u200dद', 'दर्द'],
    ['Devanagari digits', 'बीपी १८०/१२०', 'बीपी 180/120'],
    ['case and an apostrophe', 'CAN’T', 'cant'],
  ])('cleans up %s', (_description, text, expected) => {
    expect(normalizeText(text)).toBe(expected);
  });

  it('is idempotent', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme' }), text => {
        expect(normalizeText(normalizeText(text))).toBe(normalizeText(text));
      }),
    );
  });
});

describe('tokenizeText', () => {
  it('keeps vowel signs and drops the danda', () => {
    expect(tokenizeText('सीने में दर्द।')).toEqual(['सीने', 'में', 'दर्द']);
  });

  it('separates numbers from words, except in spo2', () => {
    expect(tokenizeText('bp180 SpO2')).toEqual(['bp', '180', 'spo2']);
  });
});

describe('toPhoneticKey', () => {
  const countKeys = (text: string) =>
    new Set(tokenizeText(text).map(toPhoneticKey)).size;

  it.each([
    'नींद neend nind',
    'धड़कन dhadkan dhadakan',
    'बच्चा baccha bacha bachcha',
    'ज़हर zeher jahar zehar',
    'नहीं nahi nahin nhi',
    'गई गयी gayi gai',
    'ज़्यादा zyada jyada jada',
  ])('gives one key to %s', spellings => {
    expect(countKeys(spellings)).toBe(1);
  });

  it('keeps similar words apart', () => {
    expect(countKeys('pet pitta pata vaat baat')).toBe(5);
  });
});
