import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import HapticFeedback from 'react-native-haptic-feedback';
import type { Dependencies } from '../services/context';
import { createNativeBackgroundMonitor } from './createNativeBackgroundMonitor';
import { createNativeBandLink } from './createNativeBandLink';
import { createNativeNotifier } from './createNativeNotifier';
import { createNativeSpeechRecognizer } from './createNativeSpeechRecognizer';
import { NativeAudioPlayer } from './NativeAudioPlayer';
import { nativeDatabaseFile } from './nativeDatabaseFile';

/** Call once, outside React: the adapters register process-wide handlers. */
export function createNativeDependencies(): Dependencies {
  const clock = { getTime: Date.now };
  return {
    clock,
    databaseFile: nativeDatabaseFile,
    settingsStore: createAsyncStorage('settings'),
    bandLink: createNativeBandLink(clock),
    backgroundMonitor: createNativeBackgroundMonitor(),
    notifier: createNativeNotifier(),
    speechRecognizer: createNativeSpeechRecognizer(),
    AudioPlayer: NativeAudioPlayer,
    haptics: {
      signalSuccess: () => HapticFeedback.trigger('notificationSuccess'),
    },
  };
}
