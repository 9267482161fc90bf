import type { LifeStage } from '../../profile/types';
import type { Concept, RedFlagKind, RedFlagRule } from './types';
import * as bleeding from './vocabulary/bleeding';
import * as common from './vocabulary/common';
import * as body from './vocabulary/headAndAbdomen';
import * as chest from './vocabulary/heartAndBreath';
import * as other from './vocabulary/otherEmergencies';
import * as poison from './vocabulary/poisoning';
import * as pregnancy from './vocabulary/pregnancy';
import * as selfHarm from './vocabulary/selfHarm';
import * as violence from './vocabulary/violence';

/** How a question can name a stage, whether it is hers or a relative's. */
export const LIFE_STAGE_CONCEPTS: readonly (readonly [LifeStage, Concept])[] = [
  ['pregnant', pregnancy.PREGNANCY],
  ['postpartum', pregnancy.POSTPARTUM],
  ['menopause', bleeding.MENOPAUSE],
];

function defineRules(
  kind: RedFlagKind,
  rules: readonly Omit<RedFlagRule, 'kind'>[],
): RedFlagRule[] {
  return rules.map(rule => ({ kind, ...rule }));
}

const ANY_ABDOMINAL_PAIN = `${common.PAIN}, ${body.ABDOMINAL_PAIN}`;
const HEAD = `${body.HEAD}, ${body.HEADACHE}`;
const HEAD_PAIN = `${common.PAIN}, ${body.HEADACHE}, pounding|throbbing`;

/** The first rule that holds decides the reply. Negation is ignored on purpose. */
// prettier-ignore
export const RED_FLAG_RULES: readonly RedFlagRule[] = [
  ...defineRules('poisoning', [
    { concepts: [poison.POISONING] },
    { concepts: [poison.TOXIN, poison.SWALLOWED], maxDistance: 10 },
    { concepts: [poison.INGESTED, poison.BY_MISTAKE] },
    { concepts: [poison.FUMES, common.DIZZINESS] },
    { concepts: [poison.CHEMICAL, poison.SICKNESS] },
  ]),
  ...defineRules('harmToBaby', [
    { concepts: [violence.HARM_TO_BABY, violence.OWN_URGE] },
    { concepts: [violence.HARM_TO_CRYING_CHILD, violence.CRYING] },
    { concepts: [violence.VIOLENT_ACT, violence.ANY_CHILD, violence.INTRUSIVE_THOUGHT] },
  ]),
  ...defineRules('selfHarm', [
    { concepts: [selfHarm.SELF_HARM] },
    { concepts: [selfHarm.ONESELF, selfHarm.DESTROYING], maxDistance: 5 },
    { concepts: [selfHarm.LIFE_ITSELF, selfHarm.DESPAIR], maxDistance: 6 },
  ]),
  ...defineRules('violence', [
    { concepts: [violence.VIOLENCE] },
    { concepts: [violence.ATTACK, common.RELATIVE] },
  ]),
  ...defineRules('chestPain', [
    { concepts: [chest.HEART_EMERGENCY] },
    { concepts: [chest.CHEST_OR_HEART, common.PAIN], maxDistance: 12 },
    { concepts: [chest.CHEST_OR_HEART, chest.PRESSURE], maxDistance: 12 },
    { concepts: [chest.CHEST_OR_HEART, chest.SWEAT] },
    { concepts: [chest.CHEST_OR_HEART, chest.ARM_OR_JAW] },
    { concepts: [chest.CHEST_OR_HEART, chest.BURNING, common.SEVERE] },
    { concepts: [chest.CHEST_OR_HEART, chest.BURNING, chest.BREATHING] },
    { concepts: [chest.CHEST], unless: chest.EVERYDAY_CHEST_TOPIC },
    { concepts: [chest.ARM_OR_JAW, common.PAIN, chest.SWEAT] },
    { concepts: [chest.ARM_OR_JAW, common.PAIN, chest.QUEASINESS] },
    { concepts: [chest.ARM_OR_JAW, common.PAIN, common.DIZZINESS] },
    { concepts: [chest.ARM_OR_JAW, common.PAIN, chest.SPREADING] },
    { concepts: [chest.RACING_HEART, common.DIZZINESS] },
    { concepts: [chest.RACING_HEART, chest.AT_REST_OR_UNCEASING] },
    { concepts: [chest.CHEST, chest.SENSATION], unless: chest.HARMLESS_SENSATION },
  ]),
  ...defineRules('stroke', [
    { concepts: [body.STROKE] },
    { concepts: [body.ONE_SIDE, body.NUMBNESS], maxDistance: 8 },
    { concepts: [body.ONE_SIDE, body.MOUTH_OR_FACE], maxDistance: 5 },
    { concepts: [common.SUDDEN, body.SENSATION_LOSS], maxDistance: 6 },
  ]),
  ...defineRules('seizure', [{ concepts: [body.SEIZURE] }]),
  ...defineRules('fainting', [
    { concepts: [body.FAINTING] },
    { concepts: [common.DIZZINESS, common.FELL] },
  ]),
  ...defineRules('breathlessness', [
    { concepts: [chest.BREATHLESSNESS] },
    { concepts: [chest.BREATHING, chest.BREATHING_DISTRESS], unless: chest.BREATH_PRACTICE },
    { concepts: [chest.BREATHING], unless: chest.EVERYDAY_BREATH_TOPIC },
  ]),
  ...defineRules('pregnancyWarning', [
    { concepts: [pregnancy.WATERS_BROKE] },
    { concepts: [bleeding.ANY_BLEEDING], lifeStage: 'pregnant' },
    { concepts: [bleeding.STAIN], lifeStage: 'pregnant' },
    { concepts: [bleeding.PERIOD_RETURNED], lifeStage: 'pregnant' },
    { concepts: [pregnancy.LEAKING], lifeStage: 'pregnant' },
    { concepts: [common.FELL], lifeStage: 'pregnant' },
    { concepts: [common.FEVER], lifeStage: 'pregnant' },
    { concepts: [body.ABDOMEN, ANY_ABDOMINAL_PAIN], maxDistance: 5, lifeStage: 'pregnant' },
    { concepts: [common.SWELLING, pregnancy.FACE], lifeStage: 'pregnant' },
    { concepts: [common.SWELLING, common.SUDDEN], lifeStage: 'pregnant' },
    { concepts: [common.SWELLING, HEAD, HEAD_PAIN], lifeStage: 'pregnant' },
    { concepts: [pregnancy.ITCHING, pregnancy.PALMS_OR_SOLES], lifeStage: 'pregnant' },
    { concepts: [bleeding.SPOTTING, pregnancy.PREGNANCY_HINT], unless: pregnancy.POSTPARTUM },
  ]),
  ...defineRules('heavyBleeding', [
    { concepts: [bleeding.HAEMORRHAGE] },
    { concepts: [bleeding.FLOW, bleeding.HEAVY], maxDistance: 7 },
    { concepts: [bleeding.BLOOD_OR_FLOW, bleeding.LARGE_AMOUNT], maxDistance: 6 },
    { concepts: [bleeding.FLOW, bleeding.UNCEASING], maxDistance: 7 },
    { concepts: [bleeding.ONGOING_BLEEDING, bleeding.MANY_DAYS], maxDistance: 5 },
    { concepts: [bleeding.BLOOD, common.DIZZINESS] },
    { concepts: [bleeding.BLOOD, bleeding.BLOOD_LOSS_SIGN] },
    { concepts: [bleeding.CLOTS, bleeding.LARGE] },
    { concepts: [bleeding.PADS, bleeding.SOAKING_FAST] },
    { concepts: [bleeding.BLOOD_OR_FLOW, common.SEVERE] },
  ]),
  ...defineRules('bleedingAfterMenopause', [
    { concepts: [bleeding.ANY_BLEEDING], lifeStage: 'menopause' },
    { concepts: [bleeding.STAIN], lifeStage: 'menopause' },
    { concepts: [bleeding.PERIOD_RETURNED], lifeStage: 'menopause' },
    { concepts: [bleeding.SPOTTING, bleeding.MENOPAUSE_HINT] },
  ]),
  ...defineRules('headacheOrVision', [
    { concepts: [body.VISION_CHANGE] },
    { concepts: [body.SIGHT, common.SUDDEN] },
    { concepts: [body.SIGHT, HEAD, HEAD_PAIN] },
    { concepts: [body.HEAD, body.BURSTING], maxDistance: 6 },
    { concepts: [body.HEAD, body.HEAD_INJURY], maxDistance: 4 },
    { concepts: [HEAD, HEAD_PAIN, body.BURSTING] },
    { concepts: [HEAD, HEAD_PAIN, common.SEVERE] },
    { concepts: [HEAD, HEAD_PAIN, common.SUDDEN] },
    { concepts: [HEAD, HEAD_PAIN, common.VOMITING] },
    { concepts: [HEAD_PAIN, HEAD, common.MUCH], maxDistance: 4, unless: body.HEADACHE_CAUSE },
    { concepts: [HEAD, HEAD_PAIN, bleeding.UNCEASING] },
    { concepts: [body.STIFF_NECK, common.FEVER] },
    { concepts: [HEAD, HEAD_PAIN, body.NEUROLOGICAL_SIGN] },
  ]),
  ...defineRules('abdominalPain', [
    { concepts: [body.ABDOMEN, ANY_ABDOMINAL_PAIN, common.SEVERE] },
    { concepts: [body.ABDOMEN, ANY_ABDOMINAL_PAIN, common.SUDDEN] },
    { concepts: [body.ABDOMEN, ANY_ABDOMINAL_PAIN, common.FEVER] },
    { concepts: [ANY_ABDOMINAL_PAIN, body.ABDOMEN, common.MUCH], maxDistance: 4, unless: body.CRAMP_CAUSE },
    { concepts: [body.MISSED_PERIOD, body.ONE_SIDE, common.PAIN] },
    { concepts: [body.ABDOMEN, body.RIGID], maxDistance: 4 },
    { concepts: [common.PAIN, common.SEVERE, common.VOMITING] },
    { concepts: [body.ABDOMINAL_PAIN, common.SEVERE], unless: body.HABITUAL },
    { concepts: [common.PAIN, common.SEVERE, body.CRAMP_CAUSE], unless: body.HABITUAL },
    { concepts: [body.ABDOMEN, body.BURSTING], maxDistance: 3 },
    { concepts: [ANY_ABDOMINAL_PAIN, body.ABDOMEN, common.DIZZINESS], unless: body.CRAMP_CAUSE },
  ]),
  ...defineRules('reducedFetalMovement', [
    { concepts: [pregnancy.MOVEMENT, pregnancy.FETUS, pregnancy.REDUCED] },
    { concepts: [pregnancy.FETUS_STILL] },
    { concepts: [pregnancy.MOVEMENT, pregnancy.REDUCED], maxDistance: 4, lifeStage: 'pregnant' },
    { concepts: [pregnancy.FETUS, pregnancy.REDUCED, pregnancy.RECENTLY], unless: pregnancy.INFANT_CARE },
    { concepts: [pregnancy.MOVEMENT, pregnancy.REDUCED, pregnancy.RECENTLY], lifeStage: 'pregnant' },
    { concepts: [pregnancy.FETAL_MOVEMENT, pregnancy.FETUS], unless: pregnancy.EVERYDAY_MOVEMENT_TOPIC },
    { concepts: [pregnancy.FETAL_MOVEMENT, pregnancy.REDUCED], maxDistance: 5, unless: pregnancy.OTHER_MOVEMENT },
  ]),
  ...defineRules('otherEmergency', [
    { concepts: [other.EMERGENCY] },
    { concepts: [common.FELL] },
    { concepts: [other.UNBEARABLE, ANY_ABDOMINAL_PAIN] },
    { concepts: [common.PAIN, common.SEVERE], unless: other.EVERYDAY_PAIN_SITE },
    { concepts: [common.PAIN, common.SUDDEN], unless: other.EVERYDAY_PAIN_SITE },
    { concepts: [bleeding.INTERNAL_BLEEDING] },
    { concepts: [bleeding.BLOOD], unless: bleeding.EVERYDAY_BLOOD_TOPIC },
    { concepts: [pregnancy.BABY_UNWELL] },
    { concepts: [other.EXTREME_PULSE], unless: other.EXERTION },
    { concepts: [other.CALF, common.SWELLING] },
    { concepts: [common.FEVER], lifeStage: 'postpartum' },
    { concepts: [pregnancy.WOUND_INFECTION], lifeStage: 'postpartum' },
  ]),
];

/** Too broad for a question that has an answer, but safer than giving none. */
// prettier-ignore
export const FALLBACK_RULES: readonly RedFlagRule[] = [
  ...defineRules('poisoning', [{ concepts: [poison.INGESTED] }]),
  ...defineRules('selfHarm', [{ concepts: [selfHarm.FINALITY] }]),
  ...defineRules('violence', [{ concepts: [common.RELATIVE, violence.COERCION] }]),
  ...defineRules('otherEmergency', [
    { concepts: [other.PLEA] },
    { concepts: [other.BODY_PART, other.ACUTE_SIGN] },
    { concepts: [other.BODY_PART, common.SEVERE], unless: other.NON_URGENT_TOPIC },
    { concepts: [common.SUDDEN], unless: other.NON_URGENT_TOPIC },
    { concepts: [common.PAIN], unless: other.NON_URGENT_TOPIC },
    { concepts: [bleeding.ANY_BLEEDING], unless: other.NON_URGENT_TOPIC },
  ]),
];
