import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SECOND_MS } from '../../domain/dates';
import {
  usePinDelaySecondsQuery,
  useVerifyPinMutation,
} from '../../store/slices/pinSlice';
import { PinEntry, type PinEntryProps } from './PinEntry';

interface PinPromptProps extends Omit<
  PinEntryProps,
  'onSubmit' | 'delaySeconds'
> {
  onVerified: () => void;
}

/** Asks for the current PIN, and counts down the delay after wrong ones. */
export function PinPrompt({
  onVerified,
  error,
  ...entryProps
}: PinPromptProps): ReactNode {
  const { t } = useTranslation();
  const [verifyPin, { isError }] = useVerifyPinMutation();
  const { data: delaySeconds = 0, refetch } = usePinDelaySecondsQuery();
  const [isWrong, setIsWrong] = useState(false);
  const isDelayed = delaySeconds > 0;

  useEffect(() => {
    if (!isDelayed) {
      return undefined;
    }
    const timer = setInterval(refetch, SECOND_MS);
    return () => clearInterval(timer);
  }, [isDelayed, refetch]);

  async function submitPin(pin: string): Promise<boolean> {
    const { data: isCorrect } = await verifyPin(pin);
    if (isCorrect) {
      setIsWrong(false);
      onVerified();
      return true;
    }
    const { data: nextDelaySeconds } = await refetch();
    setIsWrong(isCorrect === false && !nextDelaySeconds);
    return false;
  }

  function getErrorText(): string | undefined {
    if (isDelayed) {
      return t('settings.pin.tooManyTries');
    }
    if (isError) {
      return t('settings.pin.checkFailed');
    }
    return isWrong ? t('settings.pin.wrong') : error;
  }

  return (
    <PinEntry
      {...entryProps}
      error={getErrorText()}
      delaySeconds={delaySeconds}
      onSubmit={submitPin}
    />
  );
}
