import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Pill } from '../../components/Pill';
import { Column, Row } from '../../components/Stack';
import type { VitalChange } from '../../domain/plan/vitalChanges';
import { useFormats } from '../../hooks/useFormats';
import { tones } from '../../theme';

const TREND_TONES = {
  better: tones.usual,
  steady: tones.neutral,
  worse: tones.slightlyOff,
};

export function VitalChangesCard({
  changes,
}: {
  changes: readonly VitalChange[];
}): ReactNode {
  const { t } = useTranslation();
  const { formatDuration, formatNumber } = useFormats();

  function describeChange({
    key,
    baselineValue,
    finalValue,
  }: VitalChange): string {
    const formatValue = (value: number): string =>
      key === 'sleepMin'
        ? formatDuration(value)
        : formatNumber(key === 'sleepEfficiency' ? value * 100 : value);
    const before = formatValue(baselineValue);
    const after = formatValue(finalValue);
    const value = t(`plan.summary.values.${key}`, { value: after });
    return before === after
      ? t('plan.summary.unchanged', { value })
      : t('plan.summary.changed', {
          before: key === 'sleepEfficiency' ? `${before}%` : before,
          value,
        });
  }

  return (
    <Card>
      {changes.map(change => (
        <Column key={change.key} gap={0}>
          <Row gap={4} justify="space-between" isWrapping>
            <AppText variant="cardTitle">
              {t(`plan.summary.vitals.${change.key}`)}
            </AppText>
            <Pill
              label={t(`plan.summary.trends.${change.trend}`)}
              tone={TREND_TONES[change.trend]}
            />
          </Row>
          <AppText>{describeChange(change)}</AppText>
        </Column>
      ))}
      <AppText variant="caption">{t('plan.summary.changesNote')}</AppText>
    </Card>
  );
}
