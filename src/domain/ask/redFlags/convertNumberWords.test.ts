import { tokenizeText } from '../normalizeText';
import { convertNumberWords } from './convertNumberWords';

describe('convertNumberWords', () => {
  it.each([
    ['छियासी', '86'],
    ['paintalis', '45'],
    ['eighty four', '84'],
    ['एक सौ नब्बे बटा एक सौ दस', '190 बटा 110'],
    ['dhai sau', '250'],
    ['साढ़े तीन सौ', '350'],
    ['two hundred and ten', '210'],
    ['one ninety over one twenty', '190 over 120'],
  ])('reads "%s" as %s', (text, expected) => {
    expect(convertNumberWords(tokenizeText(text)).join(' ')).toBe(expected);
  });

  it.each(['ke saath', 'what do i do', 'so tired'])(
    'leaves "%s" unchanged',
    text => {
      expect(convertNumberWords(tokenizeText(text)).join(' ')).toBe(text);
    },
  );
});
