import type { Language, Localized } from '../../src/domain/language';
import type {
  SpeechFailure,
  SpeechRecognizer,
  SpeechResult,
} from '../../src/services/devices/speechRecognizer';

const DEFAULT_UTTERANCES: Localized = {
  hi: 'रात को नींद नहीं आती',
  en: 'I cannot sleep at night',
};

export interface FakeSpeechRecognizer extends SpeechRecognizer {
  /** Sets the partial text of later sessions. An empty text ends as `nothingHeard`. */
  setUtterance(text: string): void;
  /** Makes later sessions fail at once; null restores recognition. */
  setFailure(failure: SpeechFailure | null): void;
  /** The language of the open session, or null when the microphone is off. */
  getActiveLanguage(): Language | null;
}

/** A session reports its utterance as partial text and stays open until `stop` or `cancel`. */
export function createFakeSpeechRecognizer(): FakeSpeechRecognizer {
  let utterance: string | null = null;
  let failure: SpeechFailure | null = null;
  let session: {
    language: Language;
    text: string;
    resolve: (result: SpeechResult) => void;
  } | null = null;

  function endSession(result: SpeechResult): void {
    session?.resolve(result);
    session = null;
  }

  return {
    listen(language, onPartialText) {
      if (failure) {
        return Promise.resolve({ status: 'failed', failure });
      }
      const text = utterance ?? DEFAULT_UTTERANCES[language];
      return new Promise(resolve => {
        session = { language, text, resolve };
        onPartialText(text);
      });
    },
    stop: () =>
      endSession(
        session?.text
          ? { status: 'recognized', text: session.text }
          : { status: 'failed', failure: 'nothingHeard' },
      ),
    cancel: () => endSession({ status: 'cancelled' }),
    setUtterance(text) {
      utterance = text;
    },
    setFailure(nextFailure) {
      failure = nextFailure;
    },
    getActiveLanguage: () => session?.language ?? null,
  };
}
