import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { SafetyNoticeCard } from '../../components/SafetyNoticeCard';
import { SaveError } from '../../components/SaveError';
import { Sheet } from '../../components/Sheet';
import { TextField } from '../../components/TextField';
import { showToast } from '../../components/ToastHost';
import {
  isDangerouslyLowOxygen,
  parseManualEntry,
  type EntryErrors,
  type FieldError,
  type ManualEntry,
} from '../../domain/manual/parseManualEntry';
import type { LifeStage } from '../../domain/profile/types';
import { findReadingNotice } from '../../domain/safety/findReadingNotice';
import type { ReadingNoticeKind } from '../../domain/safety/types';
import { useAddManualReadingMutation } from '../../store/slices/manualReadingsSlice';

interface ManualEntrySheetProps {
  /** Held by the screen, so that closing the sheet loses no typed text. */
  entry: ManualEntry;
  lifeStage: LifeStage;
  onChange: (entry: ManualEntry) => void;
  onClose: () => void;
}

export function ManualEntrySheet({
  entry,
  lifeStage,
  onChange,
  onClose,
}: ManualEntrySheetProps): ReactNode {
  const { t } = useTranslation();
  const [addReading, { isLoading, isSuccess, error: saveError }] =
    useAddManualReadingMutation();
  const [errors, setErrors] = useState<EntryErrors>({});
  const [notice, setNotice] = useState<ReadingNoticeKind | null>(null);
  const { kind } = entry;
  const title = t(`manual.kinds.${kind}`);
  const unit = t(`manual.units.${kind}`);

  function describeError(error: FieldError | undefined): string | undefined {
    if (error?.cause === 'outOfRange') {
      const key = kind === 'vo2max' ? 'fitnessOutOfRange' : 'outOfRange';
      return t(`manual.errors.${key}`, { min: error.min, max: error.max });
    }
    return error && t(`manual.errors.${error.cause}`);
  }

  async function saveEntry(): Promise<void> {
    Keyboard.dismiss();
    const parsed = parseManualEntry(entry);
    if ('errors' in parsed) {
      setErrors(parsed.errors);
      setNotice(
        isDangerouslyLowOxygen(kind, parsed.errors) ? 'spo2VeryLow' : null,
      );
      return;
    }
    const readingNotice = findReadingNotice(parsed.measurement, lifeStage);
    setErrors({});
    // Before the save, so that a dangerous value gets its notice even on a full disk.
    setNotice(readingNotice);
    if ((await addReading(parsed.measurement)).error) {
      return;
    }
    onChange({ kind, valueText: '', diastolicText: '' });
    if (!readingNotice) {
      onClose();
      showToast({ message: t('manual.saved') });
    }
  }

  if (isSuccess && notice) {
    return (
      <Sheet
        title={title}
        onClose={onClose}
        footer={
          <Button
            label={t('common.done')}
            variant="secondary"
            onPress={onClose}
          />
        }
      >
        <SafetyNoticeCard kind={notice} caption={t('manual.saved')} />
      </Sheet>
    );
  }
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <Button
          label={t('common.save')}
          isBusy={isLoading}
          onPress={saveEntry}
        />
      }
    >
      <AppText>{t(`manual.instructions.${kind}`)}</AppText>
      <TextField
        label={t(
          kind === 'bloodPressure'
            ? 'manual.fields.systolic'
            : 'manual.fields.value',
        )}
        unit={unit}
        inputMode="decimal"
        value={entry.valueText}
        error={describeError(errors.value)}
        onChangeText={valueText => onChange({ ...entry, valueText })}
      />
      {kind === 'bloodPressure' && (
        <TextField
          label={t('manual.fields.diastolic')}
          unit={unit}
          inputMode="decimal"
          value={entry.diastolicText}
          error={describeError(errors.diastolic)}
          onChangeText={diastolicText => onChange({ ...entry, diastolicText })}
        />
      )}
      {notice && <SafetyNoticeCard kind={notice} />}
      <SaveError error={saveError} />
    </Sheet>
  );
}
