import IconMinus from '@tabler/icons-react-native/IconMinus';
import IconPlus from '@tabler/icons-react-native/IconPlus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { FieldError } from '../../../components/FieldError';
import { IconButton } from '../../../components/IconButton';
import { Column, Row } from '../../../components/Stack';
import {
  parseClockTime,
  toClockTime,
  type ClockTime,
} from '../../../domain/dates';
import {
  getSleepWindowMinutes,
  isPlausibleSleepWindow,
} from '../../../domain/profile/assessment';
import { useFormats } from '../../../hooks/useFormats';
import { colors } from '../../../theme';

const STEPPERS = [
  { unit: 'hour', stepMinutes: 60 },
  { unit: 'minutes', stepMinutes: 15 },
] as const;

interface TimeAnswerProps {
  initialTime: ClockTime;
  /** Given when the answer is her bedtime, to check the sleep between the two. */
  wakeTime?: ClockTime;
  onAnswer: (time: ClockTime) => void;
}

export function TimeAnswer({
  initialTime,
  wakeTime,
  onAnswer,
}: TimeAnswerProps): ReactNode {
  const { t } = useTranslation();
  const { formatTime, formatDuration } = useFormats();
  const [time, setTime] = useState(initialTime);
  const [error, setError] = useState<string>();

  function shiftTime(minutes: number): void {
    setTime(toClockTime(parseClockTime(time) + minutes));
    setError(undefined);
  }

  function submitTime(): void {
    const windowMinutes = getSleepWindowMinutes(time, wakeTime ?? time);
    if (wakeTime && !isPlausibleSleepWindow(windowMinutes)) {
      setError(
        t('onboarding.errors.sleepWindow', {
          wakeTime: formatTime(wakeTime),
          duration: formatDuration(windowMinutes),
        }),
      );
    } else {
      onAnswer(time);
    }
  }

  return (
    <>
      <AppText
        aria-live="polite"
        variant="hero"
        align="center"
        color={colors.primary}
      >
        {formatTime(time)}
      </AppText>
      <Row justify="space-evenly">
        {STEPPERS.map(({ unit, stepMinutes }) => (
          <Column key={unit} gap={4} align="center">
            <Row gap={8}>
              <IconButton
                icon={IconMinus}
                label={t(`onboarding.time.${unit}Earlier`)}
                onPress={() => shiftTime(-stepMinutes)}
              />
              <IconButton
                icon={IconPlus}
                label={t(`onboarding.time.${unit}Later`)}
                onPress={() => shiftTime(stepMinutes)}
              />
            </Row>
            <AppText variant="small">{t(`onboarding.time.${unit}`)}</AppText>
          </Column>
        ))}
      </Row>
      {error !== undefined && <FieldError message={error} />}
      <Button label={t('common.continue')} onPress={submitTime} />
    </>
  );
}
