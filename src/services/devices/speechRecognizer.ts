import type { Language } from '../../domain/language';

export type SpeechFailure =
  | 'nothingHeard'
  | 'microphoneDenied'
  /** The phone has no on-device recogniser or model for the language. */
  | 'languageUnavailable'
  | 'recognizerError';

export type SpeechResult =
  | { status: 'recognized'; text: string }
  | { status: 'cancelled' }
  | { status: 'failed'; failure: SpeechFailure };

/** Speech recognition that runs on the device and never falls back to a server. */
export interface SpeechRecognizer {
  /** Asks for the microphone when needed, then resolves after one utterance. */
  listen(
    language: Language,
    onPartialText: (text: string) => void,
  ): Promise<SpeechResult>;
  /** Ends the utterance; `listen` resolves with the text heard so far. */
  stop(): void;
  /** Discards the utterance; `listen` resolves as `cancelled`. */
  cancel(): void;
}
