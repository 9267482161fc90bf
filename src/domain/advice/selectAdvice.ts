import { countDaysBetween } from '../dates';
import type { Localized } from '../language';
import type { PracticeGoal } from '../practice/types';
import {
  isMaternalStage,
  type Dosha,
  type LifeStage,
  type Symptom,
} from '../profile/types';
import { getSeason } from '../seasons';
import { listAllowedExertions, type Exertion } from './exertion';
import type { AdviceTopic } from './findings';
import type { DailyReport } from './scoreState';

type StageAudience = 'pregnant' | 'postpartum' | 'menopause';
export type Audience =
  Dosha | StageAudience | 'highBloodPressure' | 'period' | 'everyone';

/** The one thing to do. */
interface Action extends Localized {
  /** Defaults to `none`. */
  exertion?: Exertion;
}

export interface Advice {
  title: Localized;
  action: Action;
  goal: PracticeGoal;
}

export interface TopicAdvice extends Omit<Advice, 'action'> {
  actions: Partial<Record<Dosha | StageAudience, Action>>;
  /** They alternate with her own action, and replace one that is too strenuous. */
  sharedActions?: readonly Action[];
}

export type SymptomCatalogue = Partial<Record<Symptom, Advice>>;

const STAGE_AUDIENCES: Record<LifeStage, StageAudience | null> = {
  menstruating: null,
  pregnant: 'pregnant',
  postpartum: 'postpartum',
  perimenopause: 'menopause',
  menopause: 'menopause',
};

/**
 * Returns the advice for the date of `report`. The `groups` take turns, and each
 * moves on to its next suitable entry on its turn.
 */
function rotateAdvice(
  groups: readonly (readonly Advice[])[],
  report: DailyReport,
): Advice | undefined {
  const exertions = listAllowedExertions(report);
  const suitableGroups = groups
    .map(group =>
      group.filter(({ action }) =>
        exertions.includes(action.exertion ?? 'none'),
      ),
    )
    .filter(group => group.length > 0);
  const dayIndex = countDaysBetween('1970-01-01', report.snapshot.date);
  const group = suitableGroups[dayIndex % suitableGroups.length];
  return group?.[Math.floor(dayIndex / suitableGroups.length) % group.length];
}

export function selectTopicAdvice(
  catalogue: Record<AdviceTopic, TopicAdvice>,
  topic: AdviceTopic,
  report: DailyReport,
): Advice {
  const isPeriodSign = topic === 'coolSkin' && report.cycle.isPeriodDue;
  const {
    title,
    goal,
    actions,
    sharedActions = [],
  } = catalogue[isPeriodSign ? 'coolBeforePeriod' : topic];
  const { dosha, lifeStage } = report.user;
  const stage = STAGE_AUDIENCES[lifeStage];
  const listAdvice = (...candidates: (Action | null | undefined)[]): Advice[] =>
    candidates.flatMap(action => (action ? { title, goal, action } : []));
  const stageAdvice = listAdvice(stage && actions[stage]);
  const ownAdvice = [...stageAdvice, ...listAdvice(actions[dosha])];
  // A maternal action names the signs that need a doctor, so it never rotates out.
  const advice =
    (isMaternalStage(lifeStage)
      ? rotateAdvice([stageAdvice], report)
      : undefined) ??
    rotateAdvice([listAdvice(...sharedActions), ownAdvice], report);
  if (!advice) {
    throw new Error(`No action of topic ${topic} suits dosha ${dosha}`);
  }
  return advice;
}

/** In pregnancy and after birth a symptom can be a warning sign, so it gets no home remedy. */
export function selectSymptomAdvice(
  catalogue: SymptomCatalogue,
  report: DailyReport,
): Advice | undefined {
  if (isMaternalStage(report.user.lifeStage)) {
    return undefined;
  }
  const candidates = report.cycle.symptoms.flatMap(
    symptom => catalogue[symptom] ?? [],
  );
  return rotateAdvice([candidates], report);
}

function listAudiences({ user, cycle }: DailyReport): Audience[] {
  if (cycle.isMenstruating) {
    return ['period'];
  }
  const stage = STAGE_AUDIENCES[user.lifeStage];
  const hasHighPressure = user.conditions.includes('highBloodPressure');
  return [
    ...(isMaternalStage(user.lifeStage) ? [] : [user.dosha]),
    ...(stage ? [stage] : []),
    ...(hasHighPressure ? (['highBloodPressure'] as const) : []),
    'everyone',
  ];
}

export function selectSteadyAdvice(
  catalogue: Record<Audience, readonly Advice[]>,
  report: DailyReport,
): Advice {
  const audiences = listAudiences(report);
  const isWinter = getSeason(report.snapshot.date) === 'winter';
  const advice = rotateAdvice(
    audiences.map(audience =>
      catalogue[audience].filter(({ goal }) => !isWinter || goal !== 'cooling'),
    ),
    report,
  );
  if (!advice) {
    throw new Error(`No steady advice suits audiences ${audiences.join()}`);
  }
  return advice;
}
