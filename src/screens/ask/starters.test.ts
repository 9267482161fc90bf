import { routeQuestion } from '../../domain/ask/routeQuestion';
import { LANGUAGES } from '../../domain/language';
import { LIFE_STAGES } from '../../domain/profile/types';
import { KNOWLEDGE_ENTRIES } from '../../content/knowledge';
import { i18n } from '../../i18n';
import { listStarters, type Starter } from './starters';

const EXPECTED_ROUTES: Record<Starter, object> = {
  lastNightSleep: { intent: 'lastNightSleep' },
  poorSleep: { entryId: expect.stringMatching(/-sleep$/) },
  nextPeriod: { intent: 'nextPeriod' },
  cramps: { entryId: 'period-cramps' },
  iron: { entryId: 'iron-foods' },
  stress: { entryId: 'stress' },
  pregnancyFood: { entryId: 'pregnancy-food' },
  pregnancyExercise: { entryId: 'pregnancy-exercise' },
  postpartumExercise: { entryId: 'postpartum-exercise' },
  breastfeeding: { entryId: 'postpartum-food' },
  nausea: { entryId: 'pregnancy-nausea' },
  hotFlashes: { entryId: 'hot-flashes' },
  menopause: { entryId: 'menopause-basics' },
  bones: { entryId: 'bone-health' },
};

describe.each(LANGUAGES)('questions that the screen offers in %s', language => {
  it.each(LIFE_STAGES)(
    'answers each starter on its topic while %s',
    lifeStage => {
      const starters = [true, false].flatMap(hasBand =>
        listStarters(lifeStage, hasBand),
      );

      const routes = starters.map(
        starter =>
          routeQuestion(
            i18n.getFixedT(language)(`ask.starters.${starter}`),
            lifeStage,
          ).route,
      );

      expect(routes).toMatchObject(
        starters.map(starter => EXPECTED_ROUTES[starter]),
      );
    },
  );

  it('flags no topic title', () => {
    const flaggedTitles = KNOWLEDGE_ENTRIES.map(
      ({ title }) => title[language],
    ).filter(
      title => routeQuestion(title, 'menstruating').route.kind === 'redFlag',
    );

    expect(flaggedTitles).toEqual([]);
  });
});
