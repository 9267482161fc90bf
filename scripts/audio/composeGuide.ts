import {
  listBreathPhases,
  type BreathPhaseKind,
} from '../../src/domain/practice/breathPhases';
import type {
  BreathPattern,
  LibraryItem,
  VoiceGuideTiming,
} from '../../src/domain/practice/types';
import {
  createSilence,
  getDurationSeconds,
  synthesizeChime,
  synthesizeSpeech,
} from './pcm';

export const CHIME_FREQUENCIES_HZ: Record<BreathPhaseKind, number> = {
  inhale: 659.26,
  hold: 554.37,
  exhale: 440,
};

const CHIME_INSTRUCTION = 'ऊँचे सुर पर साँस लें, और गहरे सुर पर छोड़ें।';
const HOLD_INSTRUCTION = 'बीच वाले सुर पर रोकें।';
const CLOSING_SENTENCE = 'अभ्यास पूरा हुआ।';

function composeBreathRounds(pattern: BreathPattern): Buffer[] {
  return [
    synthesizeSpeech(CHIME_INSTRUCTION),
    ...(pattern.holdSeconds ? [synthesizeSpeech(HOLD_INSTRUCTION)] : []),
    createSilence(2),
    ...listBreathPhases(pattern).map(({ kind, durationSeconds }) =>
      synthesizeChime(CHIME_FREQUENCIES_HZ[kind], durationSeconds),
    ),
  ];
}

function measureSeconds(clips: readonly Buffer[]): number {
  const totalSeconds = clips.reduce(
    (total, clip) => total + getDurationSeconds(clip),
    0,
  );
  return Number(totalSeconds.toFixed(1));
}

export function composeGuide({ title, steps, breathPattern }: LibraryItem): {
  clip: Buffer;
  timing: VoiceGuideTiming;
} {
  const clips = [
    createSilence(0.3),
    synthesizeSpeech(title.hi),
    createSilence(1),
  ];
  const stepStartSeconds: number[] = [];
  for (const step of steps) {
    stepStartSeconds.push(measureSeconds(clips));
    // The lead-in keeps an imprecise seek from cutting the first syllable.
    clips.push(
      createSilence(0.4),
      synthesizeSpeech(step.hi),
      createSilence(step.pauseSeconds),
    );
    if (step.isPaced && breathPattern) {
      clips.push(...composeBreathRounds(breathPattern));
    }
  }
  clips.push(synthesizeSpeech(CLOSING_SENTENCE));
  return {
    clip: Buffer.concat(clips),
    timing: { durationSeconds: measureSeconds(clips), stepStartSeconds },
  };
}
