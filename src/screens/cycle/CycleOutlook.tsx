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
  return (
    <Column gap={0}>
      <AppText variant="small">
        {t(
          nextPeriod ? 'cycle.outlook.nextPeriod' : 'cycle.outlook.lastPeriod',
        )}
      </AppText>
      <AppText variant="cardTitle">
        {nextPeriod
          ? formatDateRange(nextPeriod)
          : formatRelativeDate(startDate, today)}
      </AppText>
    </Column>
  );
}
