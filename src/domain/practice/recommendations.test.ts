import fc from 'fast-check';
import {
  buildPractitionerState,
  practitionerStateArbitrary,
} from '../../../test/builders/buildPractitionerState';
import { LIBRARY_ITEMS } from '../../content/library';
import { addDays, listDates } from '../dates';
import { HEALTH_CONDITIONS, SYMPTOMS } from '../profile/types';
import { isPracticeSafe } from './contraindications';
import {
  filterBySymptoms,
  findAlternativePractice,
  sortSafeFirst,
  suggestPractice,
} from './recommendations';
import { PRACTICE_GOALS } from './types';

const ITEMS = Object.values(LIBRARY_ITEMS);
const TODAY = '2027-01-11';
const { balasana, kapalbhati, pavanamuktasana, tadasana, vajrasana } =
  LIBRARY_ITEMS;

describe('sortSafeFirst', () => {
  it('moves a contraindicated item to the end', () => {
    const state = buildPractitionerState({ lifeStage: 'pregnant' });

    expect(sortSafeFirst([balasana, tadasana, vajrasana], state)).toEqual([
      tadasana,
      vajrasana,
      balasana,
    ]);
  });
});

describe('filterBySymptoms', () => {
  it('returns nothing without symptoms', () => {
    expect(filterBySymptoms(ITEMS, buildPractitionerState())).toEqual([]);
  });

  it('orders the matching items by their match count', () => {
    const state = buildPractitionerState({ symptoms: ['bloating', 'cramps'] });

    expect(
      filterBySymptoms([tadasana, vajrasana, pavanamuktasana], state),
    ).toEqual([pavanamuktasana, vajrasana]);
  });

  it('omits a matching item that is contraindicated', () => {
    const state = buildPractitionerState({
      symptoms: ['lowEnergy'],
      isMenstruating: true,
    });

    expect(filterBySymptoms([kapalbhati, balasana], state)).toEqual([balasana]);
  });

  it.each(SYMPTOMS)(
    'finds a practice for %s under every contraindication',
    symptom => {
      const state = buildPractitionerState({
        symptoms: [symptom],
        lifeStage: 'pregnant',
        conditions: HEALTH_CONDITIONS,
        hasSafetyNotice: true,
      });

      expect(filterBySymptoms(ITEMS, state)).not.toEqual([]);
    },
  );
});

describe('suggestPractice', () => {
  it('returns a safe, non-vigorous practice for every goal, state and date', () => {
    fc.assert(
      fc.property(
        practitionerStateArbitrary,
        fc.constantFrom(...PRACTICE_GOALS),
        fc.nat(400),
        (state, goal, dayOffset) => {
          const item = suggestPractice(
            ITEMS,
            goal,
            state,
            addDays(TODAY, dayOffset),
          )!;

          expect(isPracticeSafe(item, state)).toBe(true);
          expect(item.goalTags).toContain(goal);
          expect(item.intensity).not.toBe('vigorous');
        },
      ),
    );
  });

  it('returns null while she needs medical care', () => {
    const state = buildPractitionerState({ needsMedicalCare: true });

    expect(suggestPractice(ITEMS, 'rest', state, TODAY)).toBeNull();
  });

  it('changes from one day to the next', () => {
    fc.assert(
      fc.property(
        practitionerStateArbitrary,
        fc.constantFrom(...PRACTICE_GOALS),
        (state, goal) => {
          expect(suggestPractice(ITEMS, goal, state, TODAY)).not.toBe(
            suggestPractice(ITEMS, goal, state, addDays(TODAY, 1)),
          );
        },
      ),
    );
  });

  it('suggests no cooling breath in winter', () => {
    const ids = listDates(TODAY, addDays(TODAY, 20)).map(
      date =>
        suggestPractice(ITEMS, 'cooling', buildPractitionerState(), date)?.id,
    );

    expect(ids).not.toContain('sheetali');
  });

  it('prefers practices tagged with her dosha', () => {
    const state = buildPractitionerState({ dosha: 'kapha' });

    for (const date of listDates(TODAY, addDays(TODAY, 20))) {
      expect(suggestPractice(ITEMS, 'calm', state, date)?.doshaTags).toContain(
        'kapha',
      );
    }
  });
});

describe('findAlternativePractice', () => {
  it.each([
    [vajrasana, 'kneeInjury', 'sukhasana'],
    [kapalbhati, 'highBloodPressure', 'dirgha'],
  ] as const)(
    'replaces $id with a gentle practice of its kind',
    (item, condition, expectedId) => {
      const state = buildPractitionerState({ conditions: [condition] });

      expect(findAlternativePractice(ITEMS, item, state)?.id).toBe(expectedId);
    },
  );
});
