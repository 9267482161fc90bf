type Edit =
  'none' | 'omission' | 'insertion' | 'substitution' | 'transposition';

// Below these lengths, the typo often gives another real word.
const MIN_OMISSION_LENGTH = 7;
const MIN_VOWEL_OMISSION_LENGTH = 6;
const MIN_TRANSPOSITION_LENGTH = 5;

/** Returns the single edit that turns `expected` into `typed`; the first letter must match. */
export function findEdit(typed: string, expected: string): Edit | null {
  if (typed === expected) {
    return 'none';
  }
  if (typed[0] !== expected[0]) {
    return null;
  }
  let index = 1;
  while (typed[index] === expected[index]) {
    index += 1;
  }
  const typedRest = typed.slice(index);
  const expectedRest = expected.slice(index);
  if (typedRest === expectedRest.slice(1)) {
    return 'omission';
  }
  if (typedRest.slice(1) === expectedRest) {
    return 'insertion';
  }
  if (typedRest.slice(1) === expectedRest.slice(1)) {
    return 'substitution';
  }
  const swappedRest =
    expectedRest.charAt(1) + expectedRest.charAt(0) + expectedRest.slice(2);
  return typedRest === swappedRest ? 'transposition' : null;
}

function removeVowels(word: string): string {
  return word.replace(/[aeiou]/g, '');
}

/** True for the typos that rarely give another word: a lost or swapped letter in a long one. */
export function isMinorTypo(typed: string, expected: string): boolean {
  const edit = findEdit(typed, expected);
  return (
    (edit === 'omission' && expected.length >= MIN_OMISSION_LENGTH) ||
    (edit === 'omission' &&
      expected.length >= MIN_VOWEL_OMISSION_LENGTH &&
      typed.at(-1) === expected.at(-1) &&
      removeVowels(typed) === removeVowels(expected)) ||
    (edit === 'transposition' && expected.length >= MIN_TRANSPOSITION_LENGTH)
  );
}
