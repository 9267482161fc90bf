import IconStethoscope from '@tabler/icons-react-native/IconStethoscope';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { SafetyNoticeCard } from '../../components/SafetyNoticeCard';
import { SaveError } from '../../components/SaveError';
import { Row } from '../../components/Stack';
import type { SafetyNotice } from '../../domain/safety/types';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormats } from '../../hooks/useFormats';
import { useToday } from '../../hooks/useToday';
import { formatMeasurement } from '../../i18n/formatMeasurement';
import {
  useAcknowledgeNoticeMutation,
  useIsNoticeAcknowledgedQuery,
} from '../../store/slices/safetySlice';

/** A safety notice, which shrinks to a note once she has seen a doctor about it. */
export function HomeNotice({ notice }: { notice: SafetyNotice }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const formats = useFormats();
  const today = useToday();
  const { currentData: isAcknowledged } = useIsNoticeAcknowledgedQuery(notice);
  const [acknowledgeNotice, { error }] = useAcknowledgeNoticeMutation();
  const [isReopened, setIsReopened] = useState(false);
  if (isAcknowledged && !isReopened) {
    return (
      <Card onPress={() => setIsReopened(true)}>
        <ListRow
          icon={IconStethoscope}
          title={t('home.doctorSeenNote.title')}
          subtitle={t('home.doctorSeenNote.message')}
          hasChevron
        />
      </Card>
    );
  }

  const { kind, date, reading } = notice;
  const dateText = formats.formatRelativeDate(date, today);
  return (
    <SafetyNoticeCard
      kind={kind}
      caption={
        reading
          ? `${formatMeasurement(reading, t, formats)} · ${dateText}`
          : dateText
      }
    >
      <SaveError error={error} />
      <Row gap={0} justify="space-evenly" isWrapping>
        {reading && (
          <Button
            label={t('home.recheck')}
            variant="text"
            isCompact
            onPress={() => navigation.navigate('ManualReadings')}
          />
        )}
        <Button
          label={t('home.doctorSeen')}
          variant="text"
          isCompact
          onPress={() => {
            setIsReopened(false);
            void acknowledgeNotice(notice);
          }}
        />
      </Row>
    </SafetyNoticeCard>
  );
}
