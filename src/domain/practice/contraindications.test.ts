import { buildPractitionerState } from '../../../test/builders/buildPractitionerState';
import { LIBRARY_ITEMS } from '../../content/library';
import { HEALTH_CONDITIONS, LIFE_STAGES } from '../profile/types';
import {
  isExerciseRuledOut,
  isPracticeSafe,
  listActiveContraindications,
} from './contraindications';
import {
  ASANA_IDS,
  PRACTICE_IDS,
  PRANAYAMA_IDS,
  type PracticeId,
  type PractitionerState,
} from './types';

function listExcludedIds(overrides: Partial<PractitionerState>): PracticeId[] {
  const state = buildPractitionerState(overrides);
  return PRACTICE_IDS.filter(id => !isPracticeSafe(LIBRARY_ITEMS[id], state));
}

const FORCEFUL = ['kapalbhati', 'bhastrika'];
const VIGOROUS_ASANAS = ['trikonasana', 'virabhadrasana'];
const LYING = [
  'bhujangasana',
  'setuBandhasana',
  'pavanamuktasana',
  'shavasana',
];
const DEEP_BENDS = ['balasana', 'trikonasana', 'paschimottanasana'];

describe('isPracticeSafe', () => {
  it.each<[string, Partial<PractitionerState>, string[]]>([
    ['an adult without conditions', {}, []],
    ['an 18-year-old', { ageYears: 18 }, []],
    ['hormonal contraception', { conditions: ['hormonalContraception'] }, []],
    ['a 17-year-old', { ageYears: 17 }, ['nadiShodhana']],
    ['a period day', { isMenstruating: true }, [...FORCEFUL, 'setuBandhasana']],
    ['a late period', { cycleStatus: 'late' }, FORCEFUL],
    [
      'pregnancy',
      { lifeStage: 'pregnant' },
      [
        ...FORCEFUL,
        ...LYING,
        ...DEEP_BENDS,
        'vrikshasana',
        'nadiShodhana',
        'suryaBhedana',
      ],
    ],
    [
      'postpartum',
      { lifeStage: 'postpartum' },
      [...FORCEFUL, ...DEEP_BENDS, 'pavanamuktasana', 'baddhaKonasana'],
    ],
    [
      'high blood pressure',
      { conditions: ['highBloodPressure'] },
      [...FORCEFUL, 'setuBandhasana', 'nadiShodhana', 'suryaBhedana'],
    ],
    [
      'epilepsy',
      { conditions: ['epilepsy'] },
      [...FORCEFUL, 'nadiShodhana', 'suryaBhedana'],
    ],
    [
      'a heart condition',
      { conditions: ['heartCondition'] },
      [...FORCEFUL, ...VIGOROUS_ASANAS, 'nadiShodhana', 'suryaBhedana'],
    ],
    [
      'recent surgery',
      { conditions: ['recentSurgery'] },
      [
        ...FORCEFUL,
        ...LYING,
        ...DEEP_BENDS,
        'baddhaKonasana',
        'virabhadrasana',
        'nadiShodhana',
      ],
    ],
    [
      'a back injury',
      { conditions: ['backInjury'] },
      [
        ...FORCEFUL,
        ...DEEP_BENDS,
        'bhujangasana',
        'setuBandhasana',
        'pavanamuktasana',
      ],
    ],
    [
      'a knee injury',
      { conditions: ['kneeInjury'] },
      [
        'balasana',
        'vrikshasana',
        'marjariasana',
        'baddhaKonasana',
        'vajrasana',
        'virabhadrasana',
        'pavanamuktasana',
      ],
    ],
    [
      'a safety notice',
      { hasSafetyNotice: true },
      [...FORCEFUL, ...VIGOROUS_ASANAS, 'nadiShodhana', 'suryaBhedana'],
    ],
    [
      'a need for medical care',
      { needsMedicalCare: true },
      [...ASANA_IDS, ...PRANAYAMA_IDS],
    ],
  ])(
    'excludes exactly the unsuitable practices for %s',
    (_, overrides, expectedIds) => {
      expect(new Set(listExcludedIds(overrides))).toEqual(new Set(expectedIds));
    },
  );

  it.each([
    ['asanas', ASANA_IDS],
    ['pranayama', PRANAYAMA_IDS],
  ])('leaves at least 5 %s for pregnancy', (_, ids) => {
    const excludedIds = listExcludedIds({ lifeStage: 'pregnant' });

    expect(
      ids.filter(id => !excludedIds.includes(id)).length,
    ).toBeGreaterThanOrEqual(5);
  });

  it.each(LIFE_STAGES)(
    'leaves 3 asanas under every contraindication in stage %s',
    lifeStage => {
      const excludedIds = listExcludedIds({
        lifeStage,
        ageYears: 13,
        conditions: HEALTH_CONDITIONS,
        isMenstruating: true,
        hasSafetyNotice: true,
      });

      expect(ASANA_IDS.filter(id => !excludedIds.includes(id))).toEqual([
        'sukhasana',
        'tadasana',
        'parvatasana',
      ]);
    },
  );
});

describe('listActiveContraindications', () => {
  it('lists each reason that applies to her once', () => {
    const state = buildPractitionerState({
      lifeStage: 'pregnant',
      conditions: ['epilepsy', 'kneeInjury'],
    });

    expect(
      listActiveContraindications(LIBRARY_ITEMS.kapalbhati, state),
    ).toEqual(['pregnant', 'epilepsy']);
  });
});

it.each([
  ['bleedingInPregnancy', true],
  ['bloodPressureMaternalHigh', true],
  ['bloodPressureHigh', false],
  ['absentPeriod', false],
] as const)('the %s notice rules out exercise: %s', (kind, expected) => {
  expect(isExerciseRuledOut(kind)).toBe(expected);
});
