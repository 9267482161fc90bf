import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { AudioPlayerProps } from '../../src/services/devices/audioPlayer';

/** Tests read its props and send it `progress`, `end`, `interrupt` and `error` with `fireEvent`. */
export function SilentAudioPlayer(props: AudioPlayerProps): ReactElement {
  return <View testID="audio-player" {...props} />;
}
