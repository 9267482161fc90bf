import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../components/ToastHost';
import type { StackScreenProps } from '../../navigation/routes';
import {
  useRemovePinMutation,
  useSetPinMutation,
} from '../../store/slices/pinSlice';
import { PinEntry } from './PinEntry';
import { PinPrompt } from './PinPrompt';

/** Sets, changes or removes the PIN. The last two ask for the current one first. */
export function PinScreen({
  navigation,
  route,
}: StackScreenProps<'Pin'>): ReactNode {
  const { t } = useTranslation();
  const { action } = route.params;
  const [setPin] = useSetPinMutation();
  const [removePin] = useRemovePinMutation();
  const [isVerified, setIsVerified] = useState(action === 'set');
  const [chosenPin, setChosenPin] = useState<string | null>(null);
  const [error, setError] = useState<string>();

  async function finishAction(
    mutation: Promise<{ error?: unknown }>,
  ): Promise<boolean> {
    const result = await mutation;
    if (result.error) {
      const isDiskFull = result.error === 'diskFull';
      setError(t(isDiskFull ? 'common.diskFull' : 'common.saveFailed'));
      return false;
    }
    navigation.goBack();
    showToast({ message: t(`settings.pin.done.${action}`) });
    return true;
  }

  function submitPin(pin: string): Promise<boolean> | boolean {
    if (chosenPin === null) {
      setChosenPin(pin);
      setError(undefined);
      return true;
    }
    if (pin !== chosenPin) {
      setChosenPin(null);
      setError(t('settings.pin.mismatch'));
      return false;
    }
    return finishAction(setPin(pin));
  }

  if (!isVerified) {
    return (
      <PinPrompt
        title={t('settings.pin.verify.title')}
        message={t(
          action === 'remove'
            ? 'settings.pin.verify.toRemove'
            : 'settings.pin.verify.toChange',
        )}
        error={error}
        onBack={navigation.goBack}
        onVerified={() =>
          action === 'remove' ? finishAction(removePin()) : setIsVerified(true)
        }
      />
    );
  }
  const step = chosenPin === null ? 'choose' : 'repeat';
  return (
    <PinEntry
      title={t(`settings.pin.${step}.title`)}
      message={t(`settings.pin.${step}.message`)}
      error={error}
      onBack={navigation.goBack}
      onSubmit={submitPin}
    />
  );
}
