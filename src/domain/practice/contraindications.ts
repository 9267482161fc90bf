import { isMaternalStage } from '../profile/types';
import { isUrgentNotice, type SafetyNoticeKind } from '../safety/types';
import {
  isPhysicalPractice,
  type LibraryItem,
  type PracticeDemand,
  type PractitionerState,
} from './types';

export const ADULT_AGE_YEARS = 18;

const CONTRAINDICATIONS = [
  'pregnant',
  'postpartum',
  'menstruation',
  'latePeriod',
  'highBloodPressure',
  'heartCondition',
  'epilepsy',
  'recentSurgery',
  'backInjury',
  'kneeInjury',
  'under18',
  'safetyNotice',
  'medicalCare',
] as const;
export type Contraindication = (typeof CONTRAINDICATIONS)[number];

type PracticeLoad = Pick<LibraryItem, 'kind' | 'demands' | 'intensity'>;

const DEMAND_CONTRAINDICATIONS: Record<
  PracticeDemand,
  readonly Contraindication[]
> = {
  forcefulBreathing: [
    'pregnant',
    'postpartum',
    'menstruation',
    'latePeriod',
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
    'safetyNotice',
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
  balance: ['pregnant'],
  inversion: ['menstruation', 'highBloodPressure'],
  // A chair makes it safe with a knee injury; see `needsChair`.
  crossLegged: [],
  groinStretch: ['postpartum', 'recentSurgery'],
  kneeLoad: ['kneeInjury'],
};

const VIGOROUS_CONTRAINDICATIONS: readonly Contraindication[] = [
  'heartCondition',
  'recentSurgery',
  'safetyNotice',
];

/** High blood pressure around a birth is not urgent below 160/110, but rules out exercise too. */
export function isExerciseRuledOut(kind: SafetyNoticeKind): boolean {
  return isUrgentNotice(kind) || kind === 'bloodPressureMaternalHigh';
}

/** True when a doctor should agree before she starts any physical practice. */
export function needsDoctorApproval({
  lifeStage,
  conditions,
}: PractitionerState): boolean {
  return (
    isMaternalStage(lifeStage) ||
    conditions.some(condition => condition !== 'hormonalContraception')
  );
}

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
    case 'latePeriod':
      return state.cycleStatus === 'late';
    case 'under18':
      return state.ageYears < ADULT_AGE_YEARS;
    case 'safetyNotice':
      return state.hasSafetyNotice;
    case 'medicalCare':
      return state.needsMedicalCare;
    default:
      return state.conditions.includes(contraindication);
  }
}

/** Returns everything that excludes `practice`, for any user. */
export function listContraindications(
  practice: PracticeLoad,
): Contraindication[] {
  const { demands, intensity } = practice;
  const exclusions = [
    ...demands.flatMap(demand => DEMAND_CONTRAINDICATIONS[demand]),
    ...(intensity === 'vigorous' ? VIGOROUS_CONTRAINDICATIONS : []),
    ...(isPhysicalPractice(practice) ? ['medicalCare'] : []),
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

/** True when she should sit on a chair for a practice that is pictured on the floor. */
export function needsChair(
  { kind, demands }: PracticeLoad,
  { conditions }: PractitionerState,
): boolean {
  return (
    conditions.includes('kneeInjury') &&
    (kind === 'pranayama' || demands.includes('crossLegged'))
  );
}
