import KeepAwake from '@sayem314/react-native-keep-awake';
import { useMemo, type ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';
import Video from 'react-native-video';
import { SECOND_MS } from '../domain/dates';
import type { AudioPlayerProps } from '../services/devices/audioPlayer';

const PROGRESS_INTERVAL_MS = 500;

export function NativeAudioPlayer({
  source,
  startSeconds,
  isPlaying,
  isMuted,
  onProgress,
  onEnd,
  onInterrupt,
  onError,
}: AudioPlayerProps): ReactElement {
  // A release build resolves to a raw resource name on Android and to a file URL on iOS.
  const videoSource = useMemo(
    () => ({
      uri: Image.resolveAssetSource(source).uri,
      startPosition: Math.round(startSeconds * SECOND_MS),
    }),
    [source, startSeconds],
  );

  return (
    <>
      {/* The phone would otherwise lock during a guide, which pauses it. */}
      {isPlaying && <KeepAwake />}
      <Video
        source={videoSource}
        paused={!isPlaying}
        muted={isMuted}
        ignoreSilentSwitch="ignore"
        progressUpdateInterval={PROGRESS_INTERVAL_MS}
        onProgress={({ currentTime }) => onProgress?.(currentTime)}
        onEnd={onEnd}
        onError={onError}
        onAudioBecomingNoisy={onInterrupt}
        onAudioFocusChanged={({ hasAudioFocus }) => {
          if (!hasAudioFocus) {
            onInterrupt?.();
          }
        }}
        style={styles.hidden}
      />
    </>
  );
}

const styles = StyleSheet.create({
  hidden: { position: 'absolute', width: 0, height: 0 },
});
