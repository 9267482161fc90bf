import type { BreathPattern, Nostril } from './types';

export const BREATH_PHASE_KINDS = ['inhale', 'hold', 'exhale'] as const;
export type BreathPhaseKind = (typeof BREATH_PHASE_KINDS)[number];

export interface BreathPhase {
  kind: BreathPhaseKind;
  durationSeconds: number;
  /** 1 for the first round. */
  roundNumber: number;
  /** The one open nostril, when the pattern closes the other. */
  nostril?: Nostril;
}

const OPPOSITE_NOSTRILS = { left: 'right', right: 'left' } as const;

function listPhasesOfBreath(
  { inhaleSeconds, holdSeconds = 0, exhaleSeconds }: BreathPattern,
  roundNumber: number,
  inhaleNostril?: Nostril,
): BreathPhase[] {
  const exhaleNostril = inhaleNostril && OPPOSITE_NOSTRILS[inhaleNostril];
  const phases: BreathPhase[] = [
    {
      kind: 'inhale',
      durationSeconds: inhaleSeconds,
      roundNumber,
      nostril: inhaleNostril,
    },
    { kind: 'hold', durationSeconds: holdSeconds, roundNumber },
    {
      kind: 'exhale',
      durationSeconds: exhaleSeconds,
      roundNumber,
      nostril: exhaleNostril,
    },
  ];
  return phases.filter(phase => phase.durationSeconds > 0);
}

/** Returns every phase of every round, in order. */
export function listBreathPhases(pattern: BreathPattern): BreathPhase[] {
  const inhaleNostrils = pattern.inhaleNostrils ?? [undefined];
  return Array.from({ length: pattern.roundCount }, (_, roundIndex) =>
    inhaleNostrils.flatMap(nostril =>
      listPhasesOfBreath(pattern, roundIndex + 1, nostril),
    ),
  ).flat();
}

export interface BreathPosition {
  phase: BreathPhase;
  remainingSeconds: number;
}

/** Returns null once `elapsedSeconds` reaches the end of the last phase. */
export function findBreathPosition(
  phases: readonly BreathPhase[],
  elapsedSeconds: number,
): BreathPosition | null {
  let endSeconds = 0;
  for (const phase of phases) {
    endSeconds += phase.durationSeconds;
    if (elapsedSeconds < endSeconds) {
      return { phase, remainingSeconds: endSeconds - elapsedSeconds };
    }
  }
  return null;
}
