import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { SectionHeader } from '../../components/SectionHeader';
import { Column, Row } from '../../components/Stack';
import type { CycleOverview } from '../../domain/cycle/cycleOverview';
import { useToday } from '../../hooks/useToday';
import { colors, radii } from '../../theme';
import { PastCycleList } from './PastCycleList';

export function HistorySection({
  overview,
}: {
  overview: CycleOverview;
}): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { usualLengthDays, countedLengths, hasPastCycles, doubleCycleStarts } =
    overview;
  const shortest = Math.min(...countedLengths);
  const longest = Math.max(...countedLengths);
  return (
    <>
      <SectionHeader title={t('cycle.history.title')} />
      <Card>
        {usualLengthDays !== null && (
          <Row gap={8} align="stretch">
            <Figure
              label={t('cycle.history.usualLength')}
              value={t('common.days', { count: usualLengthDays })}
            />
            {shortest < longest && (
              <Figure
                label={t('cycle.history.range')}
                value={t('cycle.history.rangeDays', { shortest, longest })}
              />
            )}
          </Row>
        )}
        {hasPastCycles ? (
          <PastCycleList
            lastDate={today}
            doubleCycleStarts={doubleCycleStarts}
            buttonLabel={t('cycle.history.show')}
          />
        ) : (
          <AppText variant="small">
            {t(
              usualLengthDays === null
                ? 'cycle.history.empty'
                : 'cycle.history.fromProfile',
            )}
          </AppText>
        )}
      </Card>
    </>
  );
}

function Figure({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <Column accessible gap={0} isFlexible style={styles.figure}>
      <AppText variant="caption">{label}</AppText>
      <AppText variant="cardTitle" color={colors.primary}>
        {value}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  figure: {
    padding: 12,
    borderRadius: radii.button,
    backgroundColor: colors.primaryTint5,
  },
});
