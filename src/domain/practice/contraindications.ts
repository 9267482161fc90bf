import type { LibraryItem, PracticeDemand, PractitionerState } from './types';

const ADULT_AGE_YEARS = 18;

const CONTRAINDICATIONS = [
  'pregnant',
  'postpartum',
  'menstruation',
  'highBloodPressure',
  'heartCondition',
  'epilepsy',
  'recentSurgery',
  'backInjury',
  'kneeInjury',
  'under18',
  'safetyNotice',
] as const;
export type Contraindication = (typeof CONTRAINDICATIONS)[number];

type PracticeLoad = Pick<LibraryItem, 'demands' | 'intensity'>;

const DEMAND_CONTRAINDICATIONS: Record<
  PracticeDemand,
  readonly Contraindication[]
> = {
  forcefulBreathing: [
    'pregnant',
    'postpartum',
    'menstruation',
    'highBloodPressure',
    'heartCondition',
    'epilepsy',
    'recentSurgery',
  ],
  heatingBreath: [
    'pregnant',
    'highBloodPressure',
    'heartCondition',
    'epilepsy',
  ],
  breathRetention: [
    'pregnant',
    'highBloodPressure',
    'heartCondition',
    'epilepsy',
    'under18',
  ],
  prone: ['pregnant', 'recentSurgery'],
  supine: ['pregnant', 'recentSurgery'],
  twist: ['pregnant', 'recentSurgery'],
  backbend: ['pregnant', 'recentSurgery', 'backInjury'],
  deepBend: ['pregnant', 'postpartum', 'recentSurgery', 'backInjury'],
  abdominalPressure: ['pregnant', 'postpartum', 'recentSurgery', 'backInjury'],
  kneeLoad: ['kneeInjury'],
};

const VIGOROUS_CONTRAINDICATIONS: readonly Contraindication[] = [
  'heartCondition',
  'recentSurgery',
  'safetyNotice',
];

function hasContraindication(
  state: PractitionerState,
  contraindication: Contraindication,
): boolean {
  switch (contraindication) {
    case 'pregnant':
    case 'postpartum':
      return state.lifeStage === contraindication;
    case 'menstruation':
      return state.isMenstruating;
    case 'under18':
      return state.ageYears < ADULT_AGE_YEARS;
    case 'safetyNotice':
      return state.hasSafetyNotice;
    default:
      return state.conditions.includes(contraindication);
  }
}

/** Returns everything that excludes `practice`, for any user. */
export function listContraindications({
  demands,
  intensity,
}: PracticeLoad): Contraindication[] {
  const exclusions = [
    ...demands.flatMap(demand => DEMAND_CONTRAINDICATIONS[demand]),
    ...(intensity === 'vigorous' ? VIGOROUS_CONTRAINDICATIONS : []),
  ];
  return CONTRAINDICATIONS.filter(contraindication =>
    exclusions.includes(contraindication),
  );
}

/** Returns the contraindications of `practice` that hold in `state`. */
export function listActiveContraindications(
  practice: PracticeLoad,
  state: PractitionerState,
): Contraindication[] {
  return listContraindications(practice).filter(contraindication =>
    hasContraindication(state, contraindication),
  );
}

export function isPracticeSafe(
  practice: PracticeLoad,
  state: PractitionerState,
): boolean {
  return listActiveContraindications(practice, state).length === 0;
}
