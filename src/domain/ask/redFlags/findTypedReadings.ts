import type { ManualKind, ManualMeasurement } from '../../manual/types';
import { normalizeText } from '../normalizeText';
import { findConcept } from './findConcept';
import type { Word } from './parseWords';
import type { Concept } from './types';

const MAX_DISTANCE_FROM_NAME = 7;

const BLOOD_PRESSURE =
  '=bp|बीपी|raktchap|systolic|pressure|=presure|=preshar|=pressur|=prssure|प्रेशर, =b =p, बी पी, rakt chap, upar wala|wali|ka, top|upper number|reading';
const GLUCOSE =
  'sugar|sugars|shakkar|cheeni|diabet*|डायबिटीज|सुगर|=sugr|=suger|=shugar|शुगर|~glucose|ग्लूकोज|glucometer|sharkara|=rbs|=fbs|=ppbs';
const OXYGEN =
  '=spo2|=spo|~oxygen|ऑक्सीजन|आक्सीजन|oximeter|ऑक्सीमीटर|saturation|=sats|एसपीओ|=oxy|=ox|oksijan, =o 2-2';
const FASTING = 'fasting|फास्टिंग|=fbs, khali pet, empty stomach';

/** A number that counts something else, such as "45 years" or "score 62". */
const OTHER_QUANTITY = `
  0-999 year*|yr*|saal|varsh|day|days|din|week*|hafte|month*|mahine|hour*|ghant*|min|mins|minute*|मिनट|baje|=am|=pm|=g|=gm|gram*|ग्राम|kg|kilo|spoon*|chammach|times|baar|steps|kadam|calorie*|rupe*|th,
  age|aged|umar|umra|im|am|score|स्कोर|pulse|पल्स|rate|hrv|day 0-999, score|स्कोर is|of|was|hai|aaya 0-999, 0-999 ki umar|umra|hu`;

/** Values outside these ranges are not readings of that kind. */
const SYSTOLIC_RANGE = [50, 300] as const;
const DIASTOLIC_RANGE = [30, 200] as const;
const GLUCOSE_RANGE = [20, 999] as const;
const OXYGEN_RANGE = [40, 100] as const;

const BARE_BLOOD_PRESSURE =
  /(?:^|[^\d/])([12]\d\d) ?(?:\/|by|over|bata|बटा|बटे) ?(\d{2,3})(?![\d/])/;

function isInRange(
  value: number,
  [minimum, maximum]: readonly [number, number],
): boolean {
  return value >= minimum && value <= maximum;
}

/** Returns the readings that a question states, such as "BP 180 by 120" or "शुगर ४५". */
export function findTypedReadings(
  question: string,
  words: readonly Word[],
): ManualMeasurement[] {
  const ignoredIndexes = findConcept(OTHER_QUANTITY, words);
  const names = [BLOOD_PRESSURE, GLUCOSE, OXYGEN].flatMap(concept =>
    findConcept(concept, words).map(index => ({ concept, index })),
  );

  /** A number belongs to the last name before it, or else to the next one. */
  function listValues(concept: Concept): number[] {
    return words.flatMap((word, wordIndex) => {
      const nearbyNames = names
        .filter(
          ({ index }) => Math.abs(index - wordIndex) <= MAX_DISTANCE_FROM_NAME,
        )
        .sort((first, second) => first.index - second.index);
      const name =
        nearbyNames.filter(({ index }) => index < wordIndex).at(-1) ??
        nearbyNames[0];
      return name?.concept === concept && !ignoredIndexes.includes(wordIndex)
        ? [Number(word.text)]
        : [];
    });
  }

  function listReadings(
    kind: ManualKind,
    concept: Concept,
    range: readonly [number, number],
  ): ManualMeasurement[] {
    return listValues(concept)
      .filter(value => isInRange(value, range))
      .map(value => ({ kind, value, diastolic: null }));
  }

  const barePressure = BARE_BLOOD_PRESSURE.exec(normalizeText(question));
  const pressures = [
    ...(barePressure?.slice(1).map(Number) ?? []),
    ...listValues(BLOOD_PRESSURE).filter(value => value >= DIASTOLIC_RANGE[0]),
  ];
  const isFasting = findConcept(FASTING, words).length > 0;
  return [
    ...pairPressures(pressures),
    ...listReadings(
      isFasting ? 'glucoseFasting' : 'glucoseAfterMeal',
      GLUCOSE,
      GLUCOSE_RANGE,
    ),
    ...listReadings('spo2', OXYGEN, OXYGEN_RANGE),
  ];
}

/** Reads `values` as systolic values, each followed by an optional lower diastolic one. */
function pairPressures(values: readonly number[]): ManualMeasurement[] {
  const readings: ManualMeasurement[] = [];
  for (const value of values) {
    const previous = readings.at(-1);
    if (
      previous?.diastolic === null &&
      value < previous.value &&
      isInRange(value, DIASTOLIC_RANGE)
    ) {
      previous.diastolic = value;
    } else if (isInRange(value, SYSTOLIC_RANGE)) {
      readings.push({ kind: 'bloodPressure', value, diastolic: null });
    }
  }
  return readings;
}
