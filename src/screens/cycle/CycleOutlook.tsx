import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Column } from '../../components/Stack';
import type { CycleStatus } from '../../domain/cycle/summarizeCycle';
import type { PeriodPrediction } from '../../domain/cycle/types';
import { countDaysBetween, type IsoDate } from '../../domain/dates';
import { useFormats } from '../../hooks/useFormats';
import { useToday } from '../../hooks/useToday';
import { useDateRangeFormat } from './useDateRangeFormat';

interface CycleOutlookProps {
  status: CycleStatus;
  startDate: IsoDate;
  nextPeriod: PeriodPrediction | null;
}

/** When the next period is likely or, without a prediction, when the last one began. */
export function CycleOutlook({
  status,
  startDate,
  nextPeriod,
}: CycleOutlookProps): ReactNode {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormats();
  const formatDateRange = useDateRangeFormat();
  const today = useToday();

  if (status === 'late') {
    return (
      <AppText variant="cardTitle">
        {t('cycle.outlook.notLogged', {
          days: countDaysBetween(startDate, today),
        })}
      </AppText>
    );
  }
  if (!nextPeriod) {
    return (
      <Outlook
        label={t('cycle.outlook.lastPeriod')}
        value={formatRelativeDate(startDate, today)}
      />
    );
  }
  // Inside the range, the days that are left would look more certain than they are.
  return (
    <Outlook
      label={t('cycle.outlook.nextPeriod')}
      value={
        nextPeriod.firstDate === today
          ? t('cycle.outlook.anyDay')
          : formatDateRange(nextPeriod)
      }
    />
  );
}

function Outlook({
  label,
  value,
}: {
  label: string;
  value: string;
}): ReactNode {
  return (
    <Column gap={0}>
      <AppText variant="small">{label}</AppText>
      <AppText variant="cardTitle">{value}</AppText>
    </Column>
  );
}
