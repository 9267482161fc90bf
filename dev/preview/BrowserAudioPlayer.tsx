import { useEffect, useRef, type ReactElement } from 'react';
import type { AudioPlayerProps } from '../../src/services/devices/audioPlayer';

export function BrowserAudioPlayer({
  source,
  startSeconds,
  isPlaying,
  isMuted,
  onProgress,
  onEnd,
  onError,
}: AudioPlayerProps): ReactElement {
  const audioRef = useRef<HTMLAudioElement>(null);
  // Vite resolves an imported asset to its URL.
  const url = `${source}#t=${startSeconds}`;

  useEffect(() => {
    const audio = audioRef.current;
    if (isPlaying) {
      // `play` rejects when a pause supersedes it; a load failure reaches `onError`.
      audio?.play().catch(() => {});
    }
    return () => audio?.pause();
  }, [isPlaying, url]);

  return (
    <audio
      ref={audioRef}
      src={url}
      muted={isMuted}
      onTimeUpdate={event => onProgress?.(event.currentTarget.currentTime)}
      onEnded={onEnd}
      onError={onError}
    />
  );
}
