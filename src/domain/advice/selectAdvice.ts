import { countDaysBetween, type IsoDate } from '../dates';
import type { Localized } from '../language';
import type { PracticeGoal } from '../practice/types';
import type { Dosha, LifeStage, Profile } from '../profile/types';

type StageAudience = 'pregnant' | 'postpartum' | 'menopause';
export type Audience = Dosha | StageAudience;
type User = Pick<Profile, 'dosha' | 'lifeStage'>;

export interface Advice {
  title: Localized;
  /** The one thing to do. */
  action: Localized;
  goal: PracticeGoal;
}

export interface TopicAdvice extends Omit<Advice, 'action'> {
  /** A life stage's action replaces the dosha's. */
  actions: Record<Dosha, Localized> & Partial<Record<StageAudience, Localized>>;
}

const STAGE_AUDIENCES: Record<LifeStage, StageAudience | null> = {
  menstruating: null,
  pregnant: 'pregnant',
  postpartum: 'postpartum',
  perimenopause: 'menopause',
  menopause: 'menopause',
};

export function selectTopicAdvice(
  { title, goal, actions }: TopicAdvice,
  { dosha, lifeStage }: User,
): Advice {
  const stage = STAGE_AUDIENCES[lifeStage];
  return { title, goal, action: (stage && actions[stage]) ?? actions[dosha] };
}

/** Rotates daily. Dosha advice includes brisk exercise, so pregnancy and postpartum get none of it. */
export function selectSteadyAdvice(
  catalogue: Record<Audience, readonly Advice[]>,
  { dosha, lifeStage }: User,
  date: IsoDate,
): Advice {
  const stage = STAGE_AUDIENCES[lifeStage];
  const isMaternal = stage === 'pregnant' || stage === 'postpartum';
  const candidates = [
    ...(isMaternal ? [] : catalogue[dosha]),
    ...(stage ? catalogue[stage] : []),
  ];
  const advice =
    candidates[countDaysBetween('1970-01-01', date) % candidates.length];
  if (!advice) {
    throw new Error(`No steady advice for dosha ${dosha}`);
  }
  return advice;
}
