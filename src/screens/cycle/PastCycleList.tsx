import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { QueryFallback } from '../../components/QueryFallback';
import { Column, Row } from '../../components/Stack';
import { listPhaseSegments } from '../../domain/cycle/phaseSegments';
import type { IsoDate } from '../../domain/dates';
import { useFormats } from '../../hooks/useFormats';
import type { PastCycle } from '../../services/cycle/loadPastCycles';
import { usePastCyclesQuery } from '../../store/slices/cycleSlice';
import { colors, radii } from '../../theme';
import { getPhaseColor } from './statusAppearance';

/** A cycle of this length or more fills the row. */
const FULL_BAR_DAYS = 40;

interface PastCycleListProps {
  /** The latest start date in the list. */
  lastDate: IsoDate;
  doubleCycleStarts: readonly IsoDate[];
  buttonLabel: string;
}

/** A button that loads one page of cycles; each page ends with the button for the next. */
export function PastCycleList({
  lastDate,
  doubleCycleStarts,
  buttonLabel,
}: PastCycleListProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const query = usePastCyclesQuery(lastDate, { skip: !isOpen });
  if (!isOpen) {
    return (
      <Button
        isCompact
        variant="secondary"
        label={buttonLabel}
        onPress={() => setIsOpen(true)}
      />
    );
  }
  if (!query.data) {
    return <QueryFallback query={query} />;
  }
  const { cycles, nextLastDate } = query.data;
  return (
    <>
      {cycles.map(cycle => (
        <PastCycleRow
          key={cycle.startDate}
          cycle={cycle}
          isDouble={doubleCycleStarts.includes(cycle.startDate)}
        />
      ))}
      {nextLastDate && (
        <PastCycleList
          lastDate={nextLastDate}
          doubleCycleStarts={doubleCycleStarts}
          buttonLabel={t('common.showMore')}
        />
      )}
    </>
  );
}

function PastCycleRow({
  cycle,
  isDouble,
}: {
  cycle: PastCycle;
  isDouble: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormats();
  const { startDate, lengthDays, ovulation, spansStageChange } = cycle;

  function describeCycle(): string | null {
    if (spansStageChange || isDouble) {
      return t(
        spansStageChange ? 'cycle.history.stageChange' : 'cycle.history.double',
      );
    }
    return (
      ovulation &&
      t(
        ovulation.source === 'temp'
          ? 'cycle.history.confirmed'
          : 'cycle.history.estimated',
        {
          date: formatDate(ovulation.date, 'dayMonthShort'),
        },
      )
    );
  }

  const description = describeCycle();
  const segments = listPhaseSegments(
    spansStageChange || isDouble ? { ...cycle, ovulation: null } : cycle,
    lengthDays,
  );
  return (
    <Column accessible gap={6} style={styles.row}>
      <Row justify="space-between">
        <AppText weight="medium" color={colors.text}>
          {formatDate(startDate, 'dayMonthYear')}
        </AppText>
        <AppText weight="semiBold" color={colors.text}>
          {t('common.days', { count: lengthDays })}
        </AppText>
      </Row>
      <Row
        gap={2}
        style={{ width: `${100 * Math.min(1, lengthDays / FULL_BAR_DAYS)}%` }}
      >
        {segments.map(({ phase, dayCount }) => (
          <View
            key={phase ?? 'between'}
            style={[
              styles.segment,
              { flexGrow: dayCount, backgroundColor: getPhaseColor(phase) },
            ]}
          />
        ))}
      </Row>
      {description && <AppText variant="caption">{description}</AppText>}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: 12, borderTopWidth: 1, borderTopColor: colors.cardBorder },
  segment: { minWidth: 8, height: 8, flexBasis: 0, borderRadius: radii.pill },
});
