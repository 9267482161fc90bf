import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { TextField } from '../../../components/TextField';
import { parseTypedNumber } from '../../../domain/numberInput';

const EXAMPLE_VALUE = 28;

interface NumberAnswerProps {
  label: string;
  initialValue: number | null | undefined;
  range: { minimum: number; maximum: number };
  rangeError: string;
  onAnswer: (value: number) => void;
}

export function NumberAnswer({
  label,
  initialValue,
  range,
  rangeError,
  onAnswer,
}: NumberAnswerProps): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState(String(initialValue ?? ''));
  const [error, setError] = useState<string>();

  function submitText(): void {
    const value = parseTypedNumber(text);
    if (value === null || !Number.isInteger(value)) {
      setError(t('onboarding.errors.wholeNumber', { example: EXAMPLE_VALUE }));
    } else if (value < range.minimum || value > range.maximum) {
      setError(rangeError);
    } else {
      onAnswer(value);
    }
  }

  return (
    <>
      <TextField
        label={label}
        value={text}
        error={error}
        inputMode="numeric"
        onChangeText={nextText => {
          setText(nextText);
          setError(undefined);
        }}
        onSubmitEditing={submitText}
      />
      <Button label={t('common.continue')} onPress={submitText} />
    </>
  );
}
