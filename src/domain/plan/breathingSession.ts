import type { BreathingTemplate } from './taskTemplate';
import type { TaskLevel } from './types';

interface BreathingSession {
  inhaleSeconds: number;
  exhaleSeconds: number;
  roundCount: number;
}

const SECONDS_PER_MINUTE = 60;

/** A session lasts about one minute per level. */
export function getBreathingMinutes(level: TaskLevel): number {
  return level;
}

export function getBreathingSession(
  { inhaleSeconds, exhaleSeconds }: BreathingTemplate,
  level: TaskLevel,
): BreathingSession {
  const durationSeconds = getBreathingMinutes(level) * SECONDS_PER_MINUTE;
  const roundCount = Math.round(
    durationSeconds / (inhaleSeconds + exhaleSeconds),
  );
  return { inhaleSeconds, exhaleSeconds, roundCount };
}
