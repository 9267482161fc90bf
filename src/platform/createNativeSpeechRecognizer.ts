import Voice, { type SpeechErrorEvent } from '@react-native-voice/voice';
import { AppState, PermissionsAndroid, Platform } from 'react-native';
import { SECOND_MS } from '../domain/dates';
import type { Language, Localized } from '../domain/language';
import type {
  SpeechFailure,
  SpeechRecognizer,
  SpeechResult,
} from '../services/devices/speechRecognizer';

const LOCALES: Localized = { hi: 'hi-IN', en: 'en-IN' };

// iOS never ends an utterance by itself, so these timeouts do.
const FIRST_WORD_TIMEOUT_MS = 8 * SECOND_MS;
const PAUSE_TIMEOUT_MS = 3 * SECOND_MS;
const FINAL_RESULT_TIMEOUT_MS = 2 * SECOND_MS;

const FAILURES_BY_ERROR_CODE: Record<string, SpeechFailure> = {
  // android.speech.SpeechRecognizer
  6: 'nothingHeard', // ERROR_SPEECH_TIMEOUT
  7: 'nothingHeard', // ERROR_NO_MATCH
  9: 'microphoneDenied', // ERROR_INSUFFICIENT_PERMISSIONS
  12: 'languageUnavailable', // ERROR_LANGUAGE_NOT_SUPPORTED
  13: 'languageUnavailable', // ERROR_LANGUAGE_UNAVAILABLE
  // SFSpeechRecognitionTask.error
  102: 'languageUnavailable', // assets are not installed
  201: 'languageUnavailable', // Siri or Dictation is disabled
  1110: 'nothingHeard', // no speech was recognized
  1700: 'microphoneDenied', // the request is not authorized
  // The patched iOS module
  on_device_unavailable: 'languageUnavailable',
  permission_denied: 'microphoneDenied',
};

function toFailure({ error }: SpeechErrorEvent): SpeechFailure {
  // iOS reports a task error as "<code>/<description>" in `message`.
  const code =
    error?.code === 'recognition_fail'
      ? error.message?.split('/')[0]
      : error?.code;
  return FAILURES_BY_ERROR_CODE[code ?? ''] ?? 'recognizerError';
}

/** On iOS, the patched module makes both checks inside `Voice.start`. */
async function checkAndroidAccess(): Promise<SpeechFailure | null> {
  if (!(await Voice.isAvailable())) {
    return 'languageUnavailable';
  }
  const status = await PermissionsAndroid.request(
    'android.permission.RECORD_AUDIO',
  );
  return status === 'granted' ? null : 'microphoneDenied';
}

interface Session {
  result: Promise<SpeechResult>;
  stop(): void;
  cancel(): void;
}

function startSession(
  language: Language,
  onPartialText: (text: string) => void,
): Session {
  let heardText = '';
  let state: 'starting' | 'listening' | 'stopping' | 'ended' = 'starting';
  let timer: ReturnType<typeof setTimeout> | undefined;
  let resolveResult: (result: SpeechResult) => void;
  const result = new Promise<SpeechResult>(resolve => {
    resolveResult = resolve;
  });

  // Android also reports the permission dialog as `background`, while `starting`.
  const subscription = AppState.addEventListener('change', appState => {
    if (appState === 'background' && state !== 'starting') {
      endSession({ status: 'cancelled' });
    }
  });

  function restartTimer(callback: () => void, timeoutMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(callback, timeoutMs);
  }

  function endSession(sessionResult: SpeechResult): void {
    state = 'ended';
    subscription.remove();
    clearTimeout(timer);
    resolveResult(sessionResult);
  }

  /** Keeps the words heard so far, because an error can follow a good partial result. */
  function finishSession(failure: SpeechFailure = 'nothingHeard'): void {
    endSession(
      heardText
        ? { status: 'recognized', text: heardText }
        : { status: 'failed', failure },
    );
  }

  function stopListening(): void {
    if (state === 'starting') {
      finishSession();
    } else if (state === 'listening') {
      state = 'stopping';
      restartTimer(() => finishSession(), FINAL_RESULT_TIMEOUT_MS);
      Voice.stop().catch(() => finishSession('recognizerError'));
    }
  }

  function updateText(candidates: string[] | undefined): void {
    const text = candidates?.[0]?.trim();
    if (text && text !== heardText && state !== 'ended') {
      heardText = text;
      onPartialText(text);
      if (state === 'listening') {
        restartTimer(stopListening, PAUSE_TIMEOUT_MS);
      }
    }
  }

  // `Voice.start` subscribes to the handlers that are set at that moment.
  Voice.onSpeechStart = () => {
    if (state === 'starting') {
      state = 'listening';
      restartTimer(stopListening, FIRST_WORD_TIMEOUT_MS);
    }
  };
  Voice.onSpeechPartialResults = ({ value }) => updateText(value);
  Voice.onSpeechError = event => finishSession(toFailure(event));
  // Android sends one result, after `onSpeechEnd`. iOS sends many, before it.
  Voice.onSpeechResults = ({ value }) => {
    updateText(value);
    if (Platform.OS === 'android') {
      finishSession();
    }
  };
  Voice.onSpeechEnd = () => {
    if (Platform.OS === 'android') {
      restartTimer(() => finishSession(), PAUSE_TIMEOUT_MS);
    } else {
      finishSession();
    }
  };

  async function startListening(): Promise<void> {
    const failure =
      Platform.OS === 'android' ? await checkAndroidAccess() : null;
    if (failure) {
      finishSession(failure);
    } else if (state === 'starting') {
      await Voice.start(LOCALES[language]);
    }
  }
  startListening().catch(() => finishSession('recognizerError'));

  return {
    result,
    stop: stopListening,
    cancel: () => endSession({ status: 'cancelled' }),
  };
}

/** Relies on the patch in patches/, which confines the library to on-device recognition. */
export function createNativeSpeechRecognizer(): SpeechRecognizer {
  let session: Session | null = null;
  return {
    async listen(language, onPartialText) {
      session = startSession(language, onPartialText);
      const result = await session.result;
      // Releases the microphone and removes the session's handlers.
      await Voice.destroy();
      return result;
    },
    stop: () => session?.stop(),
    cancel: () => session?.cancel(),
  };
}
