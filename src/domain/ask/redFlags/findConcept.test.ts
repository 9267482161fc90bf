import { findConcept } from './findConcept';
import { parseWords } from './parseWords';

describe('findConcept', () => {
  it.each([
    ['any spelling of a word', 'chhati', 'मेरी छाती', [1]],
    ['no part of a longer word', 'fit', 'benefits', []],
    ['either alternative', 'sir|matha', 'matha', [0]],
    ['a stem', 'behosh*', 'बेहोशी', [0]],
    ['words typed without a space', 'seene me', 'seeneme', [0, 1]],
    ['a long word without its aspiration', 'dhundhla', 'dundla', [0]],
    ['a missing inner vowel', 'severe', 'svere', [0]],
    ['a possessive', 'newborn', 'newborn’s', [0]],
    ['a transposition', '~bleeding', 'bleedign', [0]],
    ['a missing letter', '~seizure', 'seiure', [0]],
    ['swapped letters in any long word', 'myself', 'myslef', [0]],
    ['no word with two typos', '~bleeding', 'blessing', []],
    ['only the exact spelling', '=fit', 'feet fit', [1]],
    ['a number in a range', '9-90 din', '8 din 12 din', [2, 3]],
    ['three words in a gap', 'pad .. hour', 'pad in just one hour', [0, 4]],
    ['no longer gap', 'pad .. hour', 'pad in just about one hour', []],
    ['no excluded word', 'blood, !blood sugar', 'blood sugar, blood', [2]],
  ])('matches %s', (_description, concept, text, expectedIndexes) => {
    expect(findConcept(concept, parseWords(text))).toEqual(expectedIndexes);
  });
});
