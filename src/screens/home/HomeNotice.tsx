import IconStethoscope from '@tabler/icons-react-native/IconStethoscope';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { InfoNote } from '../../components/InfoNote';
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
  if (isAcknowledged) {
    return <InfoNote icon={IconStethoscope} text={t('home.doctorSeenNote')} />;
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
          onPress={() => acknowledgeNotice(notice)}
        />
      </Row>
    </SafetyNoticeCard>
  );
}
