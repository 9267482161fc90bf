import { NativeModules } from 'react-native';

function invokeCallback(...parameters: unknown[]) {
  (parameters.at(-1) as (error: false) => void)(false);
}

/** The native half of @react-native-voice/voice, which reads it once, at import. */
export const fakeVoiceModule = {
  isOnDeviceAvailable: true,
  isSpeechAvailable(callback: (isAvailable: boolean, error: false) => void) {
    callback(fakeVoiceModule.isOnDeviceAvailable, false);
  },
  startSpeech: jest.fn(invokeCallback),
  stopSpeech: jest.fn(invokeCallback),
  destroySpeech: jest.fn(invokeCallback),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};

NativeModules.Voice = fakeVoiceModule;
