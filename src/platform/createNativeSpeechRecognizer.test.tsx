import { readFileSync } from 'node:fs';
import {
  AppState,
  DeviceEventEmitter,
  PermissionsAndroid,
  Platform,
} from 'react-native';
import { fakeVoiceModule } from '../../test/fakes/fakeVoiceModule';
import { createNativeSpeechRecognizer } from './createNativeSpeechRecognizer';

async function startListening(os: 'android' | 'ios') {
  jest.replaceProperty(Platform, 'OS', os);
  const recognizer = createNativeSpeechRecognizer();
  const onPartialText = jest.fn();
  const result = recognizer.listen('hi', onPartialText);
  await jest.advanceTimersByTimeAsync(0);
  return { recognizer, result, onPartialText };
}

function readLibraryFile(path: string) {
  return readFileSync(
    require.resolve(`@react-native-voice/voice/${path}`),
    'utf8',
  );
}

beforeEach(() => {
  jest.clearAllMocks();
  fakeVoiceModule.isOnDeviceAvailable = true;
  jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('granted');
});

describe('on Android', () => {
  it('waits for the result that follows the end of speech', async () => {
    const { result, onPartialText } = await startListening('android');

    DeviceEventEmitter.emit('onSpeechStart', {});
    DeviceEventEmitter.emit('onSpeechPartialResults', { value: ['नींद'] });
    DeviceEventEmitter.emit('onSpeechEnd', {});
    DeviceEventEmitter.emit('onSpeechResults', { value: ['नींद नहीं आती'] });

    expect(onPartialText).toHaveBeenCalledWith('नींद');
    expect(await result).toEqual({ status: 'recognized', text: 'नींद नहीं आती' });
  });

  it('starts no recogniser when there is none on the device', async () => {
    fakeVoiceModule.isOnDeviceAvailable = false;

    const { result } = await startListening('android');

    expect(await result).toMatchObject({ failure: 'languageUnavailable' });
    expect(fakeVoiceModule.startSpeech).not.toHaveBeenCalled();
  });

  it('cancels when the app leaves the foreground', async () => {
    const { result } = await startListening('android');
    DeviceEventEmitter.emit('onSpeechStart', {});

    jest.mocked(AppState.addEventListener).mock.lastCall![1]('background');

    expect(await result).toEqual({ status: 'cancelled' });
  });

  it('reports a denied microphone', async () => {
    jest
      .spyOn(PermissionsAndroid, 'request')
      .mockResolvedValue('never_ask_again');

    const { result } = await startListening('android');

    expect(await result).toMatchObject({ failure: 'microphoneDenied' });
  });
});

describe('on iOS', () => {
  it('ends the utterance after a pause', async () => {
    const { result } = await startListening('ios');
    DeviceEventEmitter.emit('onSpeechStart');
    DeviceEventEmitter.emit('onSpeechResults', { value: ['नींद'] });

    await jest.runAllTimersAsync();

    expect(fakeVoiceModule.stopSpeech).toHaveBeenCalledTimes(1);
    expect(await result).toEqual({ status: 'recognized', text: 'नींद' });
  });

  it('releases the microphone on cancel', async () => {
    const { recognizer, result } = await startListening('ios');

    recognizer.cancel();

    expect(await result).toEqual({ status: 'cancelled' });
    expect(fakeVoiceModule.destroySpeech).toHaveBeenCalledTimes(1);
  });
});

it.each([
  ['android', { code: '13' }, 'languageUnavailable'],
  ['android', { code: '7' }, 'nothingHeard'],
  ['android', { code: '3' }, 'recognizerError'],
  ['ios', { code: 'on_device_unavailable' }, 'languageUnavailable'],
  ['ios', { code: 'permission_denied' }, 'microphoneDenied'],
  [
    'ios',
    { code: 'recognition_fail', message: '1110/No speech' },
    'nothingHeard',
  ],
] as const)('maps the %s error %j to %s', async (os, error, failure) => {
  const { result } = await startListening(os);

  DeviceEventEmitter.emit('onSpeechError', { error });

  expect(await result).toEqual({ status: 'failed', failure });
});

describe('the patched library', () => {
  it('creates only the on-device recogniser on Android', () => {
    const source = readLibraryFile(
      'android/src/main/java/com/wenkesj/voice/VoiceModule.java',
    );

    expect(source.match(/create\w*SpeechRecognizer/g)).toEqual([
      'createOnDeviceSpeechRecognizer',
    ]);
  });

  it('requires on-device recognition on iOS', () => {
    expect(readLibraryFile('ios/Voice/Voice.m')).toContain(
      'requiresOnDeviceRecognition = YES',
    );
  });
});
