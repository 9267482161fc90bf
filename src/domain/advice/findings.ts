import type { InputComparison, InputKey, ScoreInput } from '../scores/types';

export type AdviceTopic =
  | 'heartStrain'
  | 'slowPulse'
  | 'lowOxygen'
  | 'fastBreathing'
  | 'slowBreathing'
  | 'warmSkin'
  | 'coolSkin'
  | 'coolBeforePeriod'
  | 'shortSleep'
  | 'brokenSleep'
  | 'lightSleep'
  | 'highPressure'
  | 'lowPressure'
  | 'highSugar'
  | 'lowSugar'
  | 'easedReading'
  | 'lowFitness';

/** An input that lies outside her usual range in the direction that lowers its score. */
export interface Finding {
  topic: AdviceTopic;
  input: ScoreInput;
  comparison: InputComparison;
}

/** An input that lowers the score in one direction only has one topic. */
const TOPICS: Record<InputKey, { high?: AdviceTopic; low?: AdviceTopic }> = {
  rhr: { high: 'heartStrain' },
  sleepingHr: { high: 'heartStrain', low: 'slowPulse' },
  hrv: { low: 'heartStrain' },
  spo2: { low: 'lowOxygen' },
  respRate: { high: 'fastBreathing', low: 'slowBreathing' },
  skinTemp: { high: 'warmSkin', low: 'coolSkin' },
  sleepMin: { low: 'shortSleep' },
  sleepEfficiency: { low: 'brokenSleep' },
  deepMin: { low: 'lightSleep' },
  remMin: { low: 'lightSleep' },
  systolic: { high: 'highPressure', low: 'lowPressure' },
  diastolic: { high: 'highPressure', low: 'lowPressure' },
  glucoseFasting: { high: 'highSugar', low: 'lowSugar' },
  glucoseAfterMeal: { high: 'highSugar', low: 'lowSugar' },
  vo2max: { low: 'lowFitness' },
};

/** The middle of the population's range, clear of the safety thresholds on both sides. */
const ORDINARY_RANGES: Partial<Record<InputKey, [min: number, max: number]>> = {
  systolic: [100, 130],
  diastolic: [60, 85],
  glucoseFasting: [80, 110],
  glucoseAfterMeal: [90, 140],
};

/** True for a fall from a high usual value, which must not read as a worry. */
function isEasedReading(
  { key, value }: ScoreInput,
  { usualValue }: InputComparison,
): boolean {
  const range = ORDINARY_RANGES[key];
  return (
    range !== undefined &&
    usualValue > range[1] &&
    value < usualValue &&
    value >= range[0]
  );
}

export function getDirection(
  value: number,
  { usualValue }: InputComparison,
): 'high' | 'low' {
  return value > usualValue ? 'high' : 'low';
}

/** Returns the input that moved most; on a tie, the earlier of `inputs`. */
export function findLeadingFinding(
  inputs: readonly ScoreInput[],
): Finding | null {
  let leading: Finding | null = null;
  for (const input of inputs) {
    const { key, value, comparison } = input;
    if (!comparison || comparison.level === 'usual') {
      continue;
    }
    const topic = isEasedReading(input, comparison)
      ? 'easedReading'
      : TOPICS[key][getDirection(value, comparison)];
    if (
      topic &&
      comparison.subScore < (leading?.comparison.subScore ?? Infinity)
    ) {
      leading = { topic, input, comparison };
    }
  }
  return leading;
}
