import { KNOWLEDGE_ENTRIES } from '../../content/knowledge';
import { LIBRARY_ITEMS } from '../../content/library';
import { LANGUAGES } from '../language';
import { routeQuestion, type QuestionRoute } from './routeQuestion';

function getRoute(question: string): QuestionRoute {
  return routeQuestion(question, 'menstruating').route;
}

describe('routeQuestion', () => {
  it.each(LANGUAGES)('flags no %s article or practice title', language => {
    const flaggedTitles = [
      ...KNOWLEDGE_ENTRIES,
      ...Object.values(LIBRARY_ITEMS),
    ]
      .map(({ title }) => title[language])
      .filter(title => getRoute(title).kind === 'redFlag');

    expect(flaggedTitles).toEqual([]);
  });

  it.each([
    ['she drank something behind the shed', 'poisoning'],
    ['mera koi nahi ab bas', 'selfHarm'],
    ['my uncle comes home drunk', 'violence'],
    ['jaldi madad karo', 'otherEmergency'],
  ])('flags the unanswered "%s" as %s', (question, redFlag) => {
    expect(getRoute(question)).toEqual({ kind: 'redFlag', redFlag });
  });

  it('answers a question that meets only a fallback rule', () => {
    expect(getRoute('I drank coffee late and cannot sleep').kind).toBe('entry');
  });

  it('refuses a medicine question that mentions pain', () => {
    expect(getRoute('which tablet is best for pain').kind).toBe('refusal');
  });
});
