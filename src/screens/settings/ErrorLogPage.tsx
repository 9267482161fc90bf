import IconAlertTriangle from '@tabler/icons-react-native/IconAlertTriangle';
import IconCircleCheck from '@tabler/icons-react-native/IconCircleCheck';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { InfoNote } from '../../components/InfoNote';
import { ListRow } from '../../components/ListRow';
import { QueryFallback } from '../../components/QueryFallback';
import { SaveError } from '../../components/SaveError';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { StateCard } from '../../components/StateCard';
import { useFormats } from '../../hooks/useFormats';
import { useToday } from '../../hooks/useToday';
import {
  getEntryKey,
  MAX_ERROR_LOG_LENGTH,
  type ErrorLogEntry,
} from '../../services/errorLog/errorLog';
import {
  useClearErrorLogMutation,
  useErrorLogQuery,
} from '../../store/slices/settingsSlice';
import { colors, radii, tones } from '../../theme';

function ErrorCard({ entry }: { entry: ErrorLogEntry }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormats();
  const time = formatDateTime(entry.lastOccurredAt, useToday());
  const { source, occurrenceCount, description } = entry;
  const { area, name, code, frames } = description;
  const kind = source === 'operation' ? (area ?? source) : source;
  return (
    <Card>
      <ListRow
        icon={IconAlertTriangle}
        tone={source === 'operation' ? tones.warning : tones.danger}
        title={t(`settings.errorLog.kinds.${kind}`)}
        subtitle={
          occurrenceCount === 1
            ? time
            : t('settings.errorLog.repeated', { occurrenceCount, time })
        }
      />
      <AppText selectable variant="caption" style={styles.details}>
        {[code === null ? name : `${name} (${code})`, ...frames].join('\n')}
      </AppText>
    </Card>
  );
}

/** It needs neither the navigator nor the database, so the failure screens show it too. */
export function ErrorLogPage({ onBack }: { onBack: () => void }): ReactNode {
  const { t } = useTranslation();
  const query = useErrorLogQuery();
  const [clearErrorLog, { isLoading, error }] = useClearErrorLogMutation();
  const entries = query.data;

  return (
    <Screen
      header={
        <ScreenHeader title={t('settings.errorLog.title')} onBack={onBack} />
      }
      footer={
        Boolean(entries?.length) && (
          <>
            <SaveError error={error} />
            <Button
              label={t('settings.errorLog.clear')}
              variant="secondary"
              isBusy={isLoading}
              onPress={() => clearErrorLog()}
            />
          </>
        )
      }
    >
      {!entries && <QueryFallback query={query} />}
      {entries?.length === 0 && (
        <StateCard
          icon={IconCircleCheck}
          title={t('settings.errorLog.emptyTitle')}
          message={t('settings.errorLog.emptyMessage')}
        />
      )}
      <InfoNote
        text={t('settings.errorLog.note', { length: MAX_ERROR_LOG_LENGTH })}
      />
      {entries?.map(entry => (
        <ErrorCard key={getEntryKey(entry)} entry={entry} />
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  details: {
    padding: 12,
    borderRadius: radii.tile,
    backgroundColor: colors.field,
  },
});
