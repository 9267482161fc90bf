import type { ReactNode } from 'react';
import { findUrgentAlert } from '../../domain/advice/dailyFocus';
import type { DailyReport } from '../../domain/advice/scoreState';
import { AlertCard } from '../alerts/AlertCard';
import { HomeNotice } from './HomeNotice';
import { RecheckReminders } from './RecheckReminders';

export function HomeNotices({ report }: { report: DailyReport }): ReactNode {
  const urgentAlert = findUrgentAlert(report);
  return (
    <>
      {urgentAlert && <AlertCard alert={urgentAlert} />}
      {report.notices.map(notice => (
        <HomeNotice key={notice.kind} notice={notice} />
      ))}
      <RecheckReminders />
    </>
  );
}
