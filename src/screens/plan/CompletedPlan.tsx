import IconDeviceWatch from '@tabler/icons-react-native/IconDeviceWatch';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { InfoNote } from '../../components/InfoNote';
import { QueryFallback } from '../../components/QueryFallback';
import { SectionHeader } from '../../components/SectionHeader';
import { Column, Row } from '../../components/Stack';
import { getLastPlanDate } from '../../domain/plan/planCalendar';
import { shouldRepeatPlan } from '../../domain/plan/planSuggestion';
import { PLAN_LENGTH_DAYS } from '../../domain/plan/types';
import { isChangeMeaningful } from '../../domain/plan/vitalChanges';
import { useFormats } from '../../hooks/useFormats';
import type { PlanDay } from '../../services/plan/openPlanDay';
import { usePlanSummaryQuery } from '../../store/slices/planSlice';
import { colors, radii, tones } from '../../theme';
import { HabitsCard } from './HabitsCard';
import { NextPlanOffer } from './NextPlanOffer';
import { PlanHero } from './PlanHero';
import { VitalChangesCard } from './VitalChangesCard';

function Figure({ value, label }: { value: number; label: string }): ReactNode {
  const { formatNumber } = useFormats();
  return (
    <Column gap={0} isFlexible style={styles.figure}>
      <AppText variant="title" color={colors.white} align="center">
        {formatNumber(value)}
      </AppText>
      <AppText variant="caption" color={colors.white} align="center">
        {label}
      </AppText>
    </Column>
  );
}

export function CompletedPlan({
  planDay: { plan, user, nextPlanType },
}: {
  planDay: PlanDay;
}): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormats();
  const query = usePlanSummaryQuery({
    type: plan.type,
    startDate: plan.startDate,
  });
  const summary = query.data;
  if (!summary) {
    return <QueryFallback query={query} />;
  }
  const total = PLAN_LENGTH_DAYS[plan.type];
  const vitalChanges = summary.vitalChanges.filter(change =>
    isChangeMeaningful(change, user.practitioner.lifeStage),
  );
  const hasVitalChanges = vitalChanges.length > 0;
  return (
    <>
      <PlanHero
        type={plan.type}
        eyebrow={t('plan.summary.eyebrow', { total })}
        subtitle={t('plan.summary.dates', {
          firstDate: formatDate(plan.startDate),
          lastDate: formatDate(getLastPlanDate(plan)),
        })}
        progress={1}
      >
        {summary.activeDayCount > 0 && (
          <Row gap={8} align="stretch">
            <Figure
              value={summary.activeDayCount}
              label={t('plan.summary.activeDays')}
            />
            <Figure
              value={summary.longestStreakDays}
              label={t('plan.summary.longestStreak')}
            />
            <Figure value={summary.coins} label={t('plan.summary.coins')} />
          </Row>
        )}
      </PlanHero>
      {hasVitalChanges && (
        <>
          <SectionHeader title={t('plan.summary.changesTitle')} />
          {summary.hasRecentAlert && (
            <InfoNote tone={tones.warning} text={t('plan.summary.alertNote')} />
          )}
          <VitalChangesCard changes={vitalChanges} />
        </>
      )}
      <SectionHeader title={t('plan.summary.habitsTitle')} />
      <HabitsCard categories={summary.categories} dayCount={total} />
      <NextPlanOffer
        suggestedType={
          shouldRepeatPlan(plan.type, summary.activeDayCount)
            ? plan.type
            : nextPlanType
        }
      />
      {!hasVitalChanges && (
        <InfoNote icon={IconDeviceWatch} text={t('plan.summary.noChanges')} />
      )}
      <InfoNote text={t('plan.disclaimer')} />
    </>
  );
}

const styles = StyleSheet.create({
  figure: {
    marginTop: 6,
    paddingHorizontal: 4,
    paddingVertical: 8,
    borderRadius: radii.button,
    backgroundColor: colors.glass,
  },
});
