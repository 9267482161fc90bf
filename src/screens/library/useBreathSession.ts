import { useEffect, useMemo, useState } from 'react';
import { SECOND_MS } from '../../domain/dates';
import {
  findBreathPosition,
  listBreathPhases,
  type BreathPosition,
} from '../../domain/practice/breathPhases';
import type { BreathPattern } from '../../domain/practice/types';
import { useServices } from '../../hooks/useServices';
import { useLeaveListener } from './useLeaveListener';

export type BreathSession = {
  roundNumber: number;
  /** 0 to 1. */
  progress: number;
  start(): void;
  pause(): void;
} & (
  | { status: 'running'; position: BreathPosition }
  | { status: 'ready' | 'paused' | 'finished'; position: null }
);

export function useBreathSession(pattern: BreathPattern): BreathSession {
  const { haptics } = useServices();
  const phases = useMemo(() => listBreathPhases(pattern), [pattern]);
  const [mode, setMode] = useState<'ready' | 'running' | 'paused'>('ready');
  const [elapsedSeconds, setElapsedSeconds] = useState(0);

  const totalSeconds = phases.reduce(
    (total, phase) => total + phase.durationSeconds,
    0,
  );
  const position = findBreathPosition(phases, elapsedSeconds);
  const isFinished = position === null;
  const isRunning = mode === 'running' && !isFinished;

  useEffect(() => {
    if (!isRunning) {
      return undefined;
    }
    const interval = setInterval(
      () => setElapsedSeconds(seconds => seconds + 1),
      SECOND_MS,
    );
    return () => clearInterval(interval);
  }, [isRunning]);

  useEffect(() => {
    if (isFinished) {
      haptics.signalSuccess();
    }
  }, [haptics, isFinished]);

  const controls = {
    roundNumber: position?.phase.roundNumber ?? pattern.roundCount,
    progress: elapsedSeconds / totalSeconds,
    /** Begins at the current round's inhalation, since she breathed freely during a pause. */
    start(): void {
      const completedRoundCount = position ? position.phase.roundNumber - 1 : 0;
      setElapsedSeconds(
        (completedRoundCount * totalSeconds) / pattern.roundCount,
      );
      setMode('running');
    },
    pause(): void {
      setMode(current => (current === 'running' ? 'paused' : current));
    },
  };

  useLeaveListener(controls.pause);

  if (isFinished) {
    return { ...controls, status: 'finished', position: null };
  }
  return mode === 'running'
    ? { ...controls, status: mode, position }
    : { ...controls, status: mode, position: null };
}
