import { useState, type ReactNode } from 'react';
import { VOICE_GUIDE_TIMINGS, VOICE_GUIDES } from '../../assets/audio';
import type { PracticeId } from '../../domain/practice/types';
import { useServices } from '../../hooks/useServices';
import { useLeaveListener } from './useLeaveListener';

type PlaybackStatus = 'idle' | 'playing' | 'paused' | 'finished' | 'failed';

export interface VoiceGuide {
  status: PlaybackStatus;
  /** Null unless the guide is playing or paused. */
  currentStepIndex: number | null;
  /** 0 to 1. */
  progress: number;
  /** Invisible; the screen must render it. */
  player: ReactNode;
  togglePlayback(): void;
  playStep(stepIndex: number): void;
}

export function useVoiceGuide(practiceId: PracticeId): VoiceGuide {
  const { AudioPlayer } = useServices();
  const { stepStartSeconds, durationSeconds } = VOICE_GUIDE_TIMINGS[practiceId];
  const [status, setStatus] = useState<PlaybackStatus>('idle');
  const [seek, setSeek] = useState({ key: 0, startSeconds: 0 });
  const [positionSeconds, setPositionSeconds] = useState(0);
  const isLoaded = status === 'playing' || status === 'paused';

  function playFrom(startSeconds: number): void {
    setSeek({ key: seek.key + 1, startSeconds });
    setPositionSeconds(startSeconds);
    setStatus('playing');
  }

  function pausePlayback(): void {
    setStatus(current => (current === 'playing' ? 'paused' : current));
  }

  useLeaveListener(pausePlayback);

  const startedStepCount = stepStartSeconds.filter(
    startSeconds => startSeconds <= positionSeconds,
  ).length;

  return {
    status,
    currentStepIndex: isLoaded ? Math.max(0, startedStepCount - 1) : null,
    progress: status === 'finished' ? 1 : positionSeconds / durationSeconds,
    player: isLoaded && (
      <AudioPlayer
        key={seek.key}
        source={VOICE_GUIDES[practiceId]}
        startSeconds={seek.startSeconds}
        isPlaying={status === 'playing'}
        // A player can report a position just before `startSeconds`, in the previous step.
        onProgress={seconds =>
          setPositionSeconds(Math.max(seconds, seek.startSeconds))
        }
        onInterrupt={pausePlayback}
        onEnd={() => setStatus('finished')}
        onError={() => setStatus('failed')}
      />
    ),
    togglePlayback() {
      if (isLoaded) {
        setStatus(status === 'playing' ? 'paused' : 'playing');
      } else {
        playFrom(0);
      }
    },
    playStep: stepIndex => playFrom(stepStartSeconds[stepIndex] ?? 0),
  };
}
