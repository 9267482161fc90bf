import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useLanguage } from '../../hooks/useLanguage';
import { useServices } from '../../hooks/useServices';
import type {
  SpeechFailure,
  SpeechResult,
} from '../../services/devices/speechRecognizer';
import { expectPermissionDialog } from '../../services/pin/permissionDialog';

type VoiceState =
  | { status: 'idle' }
  | { status: 'listening'; partialText: string }
  | { status: 'failed'; failure: SpeechFailure };

export interface VoiceInput {
  state: VoiceState;
  /** True from a refusal until she opens the phone's settings or leaves the screen. */
  isDenied: boolean;
  start(): void;
  stop(): void;
  /** Cancels a session and closes a failure message. */
  dismiss(): void;
  /** Like `dismiss`, and offers the microphone again. */
  reset(): void;
}

export function useVoiceInput(onText: (text: string) => void): VoiceInput {
  const context = useServices();
  const { speechRecognizer, events } = context;
  const language = useLanguage();
  const [state, setState] = useState<VoiceState>({ status: 'idle' });
  const [isDenied, setIsDenied] = useState(false);

  async function startListening(): Promise<void> {
    setState({ status: 'listening', partialText: '' });
    expectPermissionDialog(context);
    const result = await speechRecognizer
      .listen(language, partialText =>
        setState({ status: 'listening', partialText }),
      )
      .catch((error): SpeechResult => {
        events.emit('error', error);
        return { status: 'failed', failure: 'recognizerError' };
      });
    if (result.status === 'failed') {
      setIsDenied(result.failure === 'microphoneDenied');
      setState(result);
      return;
    }
    setState({ status: 'idle' });
    if (result.status === 'recognized') {
      onText(result.text);
    }
  }

  const dismiss = useCallback(() => {
    speechRecognizer.cancel();
    setState({ status: 'idle' });
  }, [speechRecognizer]);

  const reset = useCallback(() => {
    dismiss();
    setIsDenied(false);
  }, [dismiss]);

  // A tab stays mounted, so the microphone is released when it loses focus.
  useFocusEffect(useCallback(() => reset, [reset]));

  return {
    state,
    isDenied,
    start: startListening,
    stop: () => speechRecognizer.stop(),
    dismiss,
    reset,
  };
}
