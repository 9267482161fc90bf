import type { ComponentType } from 'react';

export interface AudioPlayerProps {
  /** An imported audio asset. A new value plays from `startSeconds`. */
  source: number;
  /** To seek, remount the player with a new `key` and this position. */
  startSeconds: number;
  isPlaying: boolean;
  isMuted?: boolean;
  onProgress?: (positionSeconds: number) => void;
  onEnd?: () => void;
  /** A call, another app or unplugged earphones interrupted playback. */
  onInterrupt?: () => void;
  onError: () => void;
}

/** Has no visible output. Keeps the display on while playing; unmounting stops the sound. */
export type AudioPlayer = ComponentType<AudioPlayerProps>;
