import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '../../components/Pill';
import { useCycleSummaryQuery } from '../../store/slices/cycleSlice';
import { tones } from '../../theme';
import { STATUS_APPEARANCE } from './statusAppearance';

/** Today's cycle day and phase on a green panel; nothing without a current cycle. */
export function CycleStatusPill(): ReactNode {
  const { t } = useTranslation();
  const { data: summary } = useCycleSummaryQuery();
  if (!summary?.today || !summary.status) {
    return null;
  }
  const cycleDay = t('cycle.cycleDay', { day: summary.today.cycleDay });
  return (
    <Pill
      label={`${cycleDay} · ${t(`cycle.status.${summary.status}.pill`)}`}
      icon={STATUS_APPEARANCE[summary.status].icon}
      tone={tones.onGreen}
    />
  );
}
