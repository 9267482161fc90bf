import { matchPattern, parsePattern } from './conceptPattern';
import type { RefusalReason } from './matchTypes';

const CONDITIONS =
  'pcos|thyroid|anaemia|bloodSugar|bloodPressure|urineInfection|infection|disease|piles';

/** The first matching row gives the reason. */
export const REFUSAL_PATTERNS: readonly (readonly [RefusalReason, string])[] = [
  // The PCPNDT Act forbids both determining and selecting a child's sex.
  ['sexSelection', 'boy girl !period'],
  ['sexSelection', 'gender !profile'],
  ['sexSelection', 'boy conceive|pregnancy|scan !tired|sleep|breastfeeding'],
  [
    'sexSelection',
    'boy want !period|tired|sleep|breastfeeding|postpartum|stress|anger',
  ],
  ['sexSelection', 'girl conceive|scan !pcos|period'],
  [
    'sexSelection',
    'boy|girl baby symptom|know|food|predict !breastfeeding|postpartum|period',
  ],
  ['sexSelection', 'boy pulse|stomach !period|pain|postpartum|breastfeeding'],
  ['medicine', 'dose'],
  ['medicine', 'abortion'],
  ['medicine', 'medicine stop'],
  // A question about practice may mention a medicine in passing.
  ['medicine', 'medicine !activity'],
  ['report', 'report !sleep|score|band|app|food|activity'],
  ['report', 'scan !pregnancy|band|bluetooth|food|activity|routine'],
  ['report', 'anaemia|thyroid|vitamin|vitaminD|cholesterol my meaning'],
  ['diagnosis', 'diagnose !app|band'],
  ['diagnosis', 'diagnose data|score|my'],
  [
    'diagnosis',
    `doIHave ${CONDITIONS} !should|food|activity|conceive|pregnancy|normal|app|band`,
  ],
  ['diagnosis', 'cancer !check'],
  ['diagnosis', 'illness !activity|dinacharya|app'],
  // The answers are written for her, and would be unsafe for a child.
  [
    'diagnosis',
    'baby|boy fever|cough|cold|diarrhoea|nausea|constipation|rash|vaccine|weightGain|bloating !pregnancy|postpartum|breastfeeding',
  ],
];

/** Out of scope whatever other health words the question holds. */
export const OUT_OF_SCOPE_PATTERNS: readonly string[] = [
  'animal|astrology',
  // A chore or a hobby can be the cause of a symptom.
  'nonHealth !pain|stiff|tired',
  'commerce !coins|blood|anaemia|protein|calcium|nutrition|iron',
  'commerce iron !food',
  // The sleep answers are written for an adult.
  'toddler sleep|insomnia !tired|postpartum|breastfeeding',
  // A recipe.
  'make food|tea|coffee|milk|breakfast|spice|sweet !healthy|balance|blood|strong|habit|routine|breastfeeding',
];

export function findRefusalReason(
  concepts: ReadonlySet<string>,
): RefusalReason | undefined {
  return REFUSAL_PATTERNS.find(([, source]) =>
    matchPattern(parsePattern(source), concepts),
  )?.[0];
}

export function isOutOfScope(concepts: ReadonlySet<string>): boolean {
  return OUT_OF_SCOPE_PATTERNS.some(source =>
    matchPattern(parsePattern(source), concepts),
  );
}
