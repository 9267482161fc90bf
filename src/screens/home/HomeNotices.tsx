import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { SafetyNoticeCard } from '../../components/SafetyNoticeCard';
import { findUrgentAlert } from '../../domain/advice/dailyFocus';
import type { DailyReport } from '../../domain/advice/scoreState';
import type { SafetyNotice } from '../../domain/safety/types';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormats } from '../../hooks/useFormats';
import { useToday } from '../../hooks/useToday';
import { formatMeasurement } from '../../i18n/formatMeasurement';
import { AlertCard } from '../alerts/AlertCard';

function HomeNotice({ kind, date, measurement }: SafetyNotice): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const formats = useFormats();
  const dateText = formats.formatRelativeDate(date, useToday());
  if (!measurement) {
    return <SafetyNoticeCard kind={kind} caption={dateText} />;
  }
  return (
    <SafetyNoticeCard
      kind={kind}
      caption={`${formatMeasurement(measurement, t, formats)} · ${dateText}`}
    >
      <Button
        label={t('home.recheck')}
        variant="text"
        isCompact
        onPress={() => navigation.navigate('ManualReadings')}
      />
    </SafetyNoticeCard>
  );
}

export function HomeNotices({ report }: { report: DailyReport }): ReactNode {
  const urgentAlert = findUrgentAlert(report);
  return (
    <>
      {urgentAlert && <AlertCard alert={urgentAlert} />}
      {report.notices.map(notice => (
        <HomeNotice key={notice.kind} {...notice} />
      ))}
    </>
  );
}
