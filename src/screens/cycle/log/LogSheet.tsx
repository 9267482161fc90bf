import IconTrash from '@tabler/icons-react-native/IconTrash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { QueryFallback } from '../../../components/QueryFallback';
import { SafetyNoticeCard } from '../../../components/SafetyNoticeCard';
import { SaveError } from '../../../components/SaveError';
import { Sheet } from '../../../components/Sheet';
import { showToast } from '../../../components/ToastHost';
import {
  completeLogDraft,
  type LogDraft,
} from '../../../domain/cycle/logDraft';
import { getMonthStart, type IsoDate } from '../../../domain/dates';
import { useFormats } from '../../../hooks/useFormats';
import {
  useCycleMonthQuery,
  useRemoveCycleLogMutation,
  useSaveCycleLogMutation,
} from '../../../store/slices/cycleSlice';
import { colors } from '../../../theme';
import { LogDatePicker } from './LogDatePicker';
import { LogFields } from './LogFields';

export interface LogRequest {
  date: IsoDate;
  /** True when she came to log a period, whose date she has yet to pick. */
  isPeriod: boolean;
}

interface LogSheetProps {
  request: LogRequest;
  onClose: () => void;
}

/** Its steps share one Sheet, because iOS cannot present a modal while it dismisses another. */
export function LogSheet({ request, onClose }: LogSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormats();
  // Her choices lie over the stored log, so they survive a change of date.
  const [edits, setEdits] = useState<LogDraft>({ date: request.date });
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const [saveLog, saving] = useSaveCycleLogMutation();
  const [removeLog, removal] = useRemoveCycleLogMutation();
  const monthQuery = useCycleMonthQuery(getMonthStart(edits.date));

  const day = monthQuery.currentData?.find(({ date }) => date === edits.date);
  const draft = { ...day?.log, ...edits };
  const log = completeLogDraft(
    draft,
    request.isPeriod || day?.phase === 'menstruation',
  );
  const dateText = formatDate(edits.date);

  async function submitLog(): Promise<void> {
    setHasSubmitted(true);
    const result = log && (await saveLog(log));
    if (result?.data?.length === 0) {
      onClose();
      showToast({ message: t('cycle.log.saved', { date: dateText }) });
    }
  }

  async function deleteLog(): Promise<void> {
    const { error } = await removeLog(edits.date);
    if (error === undefined) {
      onClose();
      showToast({ message: t('cycle.log.deleted') });
    }
  }

  if (saving.data?.length) {
    return (
      <Sheet
        title={t('cycle.log.saved', { date: dateText })}
        onClose={onClose}
        footer={
          <Button
            variant="secondary"
            label={t('common.done')}
            onPress={onClose}
          />
        }
      >
        {saving.data.map(({ kind }) => (
          <SafetyNoticeCard key={kind} kind={kind} />
        ))}
      </Sheet>
    );
  }

  if (isConfirmingDelete) {
    return (
      <Sheet
        title={t('cycle.log.deleteTitle')}
        onClose={() => setIsConfirmingDelete(false)}
        footer={
          <>
            <SaveError error={removal.error} />
            <Button
              variant="danger"
              label={t('common.delete')}
              isBusy={removal.isLoading}
              onPress={deleteLog}
            />
            <Button
              variant="secondary"
              label={t('common.cancel')}
              onPress={() => setIsConfirmingDelete(false)}
            />
          </>
        }
      >
        <AppText>{t('cycle.log.deleteMessage', { date: dateText })}</AppText>
      </Sheet>
    );
  }

  return (
    <Sheet
      title={t(day?.log ? 'cycle.log.editTitle' : 'cycle.log.addTitle')}
      onClose={onClose}
      footer={
        <>
          <SaveError error={saving.error} />
          {hasSubmitted && !log && (
            <AppText
              role="alert"
              variant="small"
              align="center"
              color={colors.danger}
            >
              {t('cycle.log.flowRequired')}
            </AppText>
          )}
          <Button
            label={t('common.save')}
            isDisabled={!day}
            isBusy={saving.isLoading}
            onPress={submitLog}
          />
        </>
      }
    >
      <LogDatePicker
        date={edits.date}
        isInitiallyExpanded={request.isPeriod}
        onChange={date => setEdits({ ...edits, date })}
      />
      {monthQuery.isError ? (
        <QueryFallback query={monthQuery} />
      ) : (
        <LogFields
          draft={draft}
          onChange={fields => setEdits({ ...edits, ...fields })}
        />
      )}
      {day?.log && (
        <Button
          isCompact
          variant="dangerSoft"
          icon={IconTrash}
          label={t('cycle.log.delete')}
          onPress={() => setIsConfirmingDelete(true)}
        />
      )}
    </Sheet>
  );
}
