import IconCalendar from '@tabler/icons-react-native/IconCalendar';
import IconTemperature from '@tabler/icons-react-native/IconTemperature';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { SectionHeader } from '../../components/SectionHeader';
import type {
  CycleOverview,
  PhaseEvidence,
} from '../../domain/cycle/cycleOverview';
import { addDays, countDaysBetween } from '../../domain/dates';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormats } from '../../hooks/useFormats';
import { useBandMetrics } from '../../store/slices/bandSlice';
import { tones } from '../../theme';
import { PromptCard } from './PromptCard';
import { TemperatureChart } from './TemperatureChart';

const CHART_EVIDENCE: readonly PhaseEvidence[] = [
  'confirmed',
  'watching',
  'tooEarly',
];

/** Says whether the phases come from her temperature or from the calendar. */
export function EvidenceSection({
  overview,
}: {
  overview: CycleOverview;
}): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormats();
  const navigation = useAppNavigation();
  const bandMetrics = useBandMetrics();
  const { cycle, evidence, nights } = overview;
  if (!cycle || !evidence || bandMetrics === undefined) {
    return null;
  }

  function getMessageKey(
    kind: PhaseEvidence,
  ): PhaseEvidence | 'noBand' | 'noSensor' {
    if (kind !== 'fewNights') {
      return kind;
    }
    if (!bandMetrics) {
      return 'noBand';
    }
    return bandMetrics.includes('skinTemp') ? kind : 'noSensor';
  }

  const messageKey = getMessageKey(evidence);
  const hasChart = CHART_EVIDENCE.includes(evidence);
  const ovulationDate = cycle.ovulation?.date ?? cycle.startDate;
  return (
    <>
      <SectionHeader title={t('cycle.evidence.title')} />
      <PromptCard
        icon={hasChart ? IconTemperature : IconCalendar}
        tone={evidence === 'confirmed' ? tones.luteal : tones.primary}
        title={t(`cycle.evidence.${messageKey}.title`)}
        message={t(`cycle.evidence.${messageKey}.message`, {
          date: formatDate(ovulationDate),
          warmDate: formatDate(addDays(ovulationDate, 1)),
        })}
      >
        {hasChart && (
          <TemperatureChart
            nights={nights}
            startDate={cycle.startDate}
            ovulationDay={
              evidence === 'confirmed'
                ? countDaysBetween(cycle.startDate, ovulationDate) + 1
                : null
            }
          />
        )}
        {messageKey === 'noBand' && (
          <Button
            isCompact
            variant="secondary"
            label={t('cycle.evidence.pairBand')}
            onPress={() => navigation.navigate('PairBand')}
          />
        )}
      </PromptCard>
    </>
  );
}
