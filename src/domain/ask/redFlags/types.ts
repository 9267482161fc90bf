import type { LifeStage } from '../../profile/types';

export type RedFlagKind =
  | 'poisoning'
  | 'harmToBaby'
  | 'selfHarm'
  | 'violence'
  | 'chestPain'
  | 'stroke'
  | 'seizure'
  | 'fainting'
  | 'breathlessness'
  | 'pregnancyWarning'
  | 'reducedFetalMovement'
  | 'heavyBleeding'
  | 'bleedingAfterMenopause'
  | 'headacheOrVision'
  | 'abdominalPain'
  | 'urgentReading'
  | 'otherEmergency';

/**
 * The ways to say one thing, as comma-separated phrases. Words are compared by
 * phonetic key, so one Romanised spelling also covers Devanagari. A long word
 * may also lose a letter or swap two.
 *
 *     a|b       either word             stem*     any word with this prefix
 *     ~word     any single typo         =word     this spelling only (=stem*)
 *     8-40      a number in this range  ..        up to three other words
 *     !phrase   the words of this phrase never count for the concept
 */
export type Concept = string;

export interface RedFlagRule {
  kind: RedFlagKind;
  /** Every concept must occur. */
  concepts: readonly [Concept, ...Concept[]];
  /** The largest distance in words from the first concept to each other one. */
  maxDistance?: number;
  /** The rule holds only in this stage: hers, or one that the text mentions. */
  lifeStage?: LifeStage;
  /** An everyday cause that disables this rule, and no other. */
  unless?: Concept;
}
