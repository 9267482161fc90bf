import { extractConcepts } from './extractConcepts';
import { buildTermIndex } from './termIndex';

const index = buildTermIndex();

function listConcepts(question: string): string[] {
  return [...extractConcepts(question, index).concepts];
}

describe('extractConcepts', () => {
  it.each(['वज़न', 'वजन', 'wazan', 'vajan', 'WAJAN', 'weight'])(
    'reads "%s" as one concept',
    word => {
      expect(listConcepts(word)).toEqual(['weight']);
    },
  );

  it.each(['kapalbhati', 'kapal bhati', 'kapaalbhaati', 'कपाल भाति'])(
    'ignores word breaks and vowel length in "%s"',
    text => {
      expect(listConcepts(text)).toEqual(['kapalbhati']);
    },
  );

  it.each([
    ['बदलता', 'change'],
    ['pindliyo', 'leg'],
    ['pillows', 'pillow'],
  ])('finds the stem of "%s"', (word, expectedConcept) => {
    expect(listConcepts(word)).toEqual([expectedConcept]);
  });

  it('corrects a typing error in a long word', () => {
    expect(listConcepts('constipetion')).toEqual(['constipation']);
  });

  it('prefers a phrase to its words', () => {
    expect(listConcepts('safed pani')).toEqual(['discharge']);
  });

  it('finds a phrase across particles and inserted words', () => {
    expect(listConcepts('sir me bahut zyada dard')).toEqual(['headache']);
  });

  it('adds the broader concept of a term', () => {
    expect(listConcepts('insomnia')).toEqual(['insomnia', 'sleep']);
  });

  it.each(['slip', 'काम', 'बात'])(
    'does not read "%s" as a health word that sounds alike',
    word => {
      expect(listConcepts(word)).toEqual([]);
    },
  );

  it('counts neither neutral words nor numbers as unknown', () => {
    expect(extractConcepts('what is 25 quartz', index).unknownWordCount).toBe(
      1,
    );
  });
});
