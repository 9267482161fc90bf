import { en } from './en';
import { createFormats } from './formats';
import { hi } from './hi';

function listTexts(tree: object, prefix = ''): [string, string][] {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : listTexts(value, `${prefix}${key}.`),
  );
}

function listPlaceholders(text: string) {
  return [...text.matchAll(/{{(\w+)/g)].map(match => match[1]);
}

const ENGLISH_TEXTS = Object.fromEntries(listTexts(en));

it('uses in Hindi only the placeholders that the English text has', () => {
  const mismatchedKeys = listTexts(hi)
    .filter(([key, text]) =>
      listPlaceholders(text).some(
        name =>
          name !== 'count' &&
          !listPlaceholders(ENGLISH_TEXTS[key]!).includes(name),
      ),
    )
    .map(([key]) => key);

  expect(mismatchedKeys).toEqual([]);
});

it('has no English sentence among the Hindi texts', () => {
  const untranslated = listTexts(hi).filter(([, text]) =>
    /[a-z]+ [a-z]+ [a-z]+/i.test(text),
  );

  expect(untranslated).toEqual([]);
});

it.each([
  ['en', 'Monday, 11 January'],
  ['hi', 'सोमवार, 11 जनवरी'],
] as const)('formats a date in %s', (language, expected) => {
  expect(
    createFormats(language).formatDate('2027-01-11', 'weekdayDayMonth'),
  ).toBe(expected);
});

it('writes a Hindi month in full in a short date', () => {
  expect(createFormats('hi').formatDate('2027-02-01', 'dayMonthShort')).toBe(
    '1 फ़रवरी',
  );
});

it.each([
  ['en', '00:05', '12:05 am'],
  ['en', '21:30', '9:30 pm'],
  ['hi', '07:42', 'सुबह 7:42'],
  ['hi', '01:00', 'रात 1:00'],
] as const)('formats in %s the time %s', (language, time, expected) => {
  expect(createFormats(language).formatTime(time)).toBe(expected);
});

it('carries rounded minutes into the hour', () => {
  expect(createFormats('en').formatDuration(419.6)).toBe('7 h');
});
