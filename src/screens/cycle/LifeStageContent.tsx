import IconPointFilled from '@tabler/icons-react-native/IconPointFilled';
import IconStethoscope from '@tabler/icons-react-native/IconStethoscope';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { HeroPanel } from '../../components/HeroPanel';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Pill } from '../../components/Pill';
import { Row } from '../../components/Stack';
import type { CycleOverview } from '../../domain/cycle/cycleOverview';
import type { IsoDate } from '../../domain/dates';
import type { Dosha } from '../../domain/profile/types';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCycleSummaryQuery } from '../../store/slices/cycleSlice';
import { colors, tones } from '../../theme';
import { CalendarCard } from './CalendarCard';
import { GuidanceSection } from './GuidanceSection';
import { HistorySection } from './HistorySection';
import { STAGE_ICONS, type StageWithoutCycles } from './stagesWithoutCycles';

const WARNING_KEYS = ['first', 'second', 'third', 'fourth'] as const;

interface LifeStageContentProps {
  overview: CycleOverview;
  lifeStage: StageWithoutCycles;
  dosha: Dosha;
  onLogDay: (date: IsoDate) => void;
}

/** The Cycle tab in pregnancy, after birth and in menopause: the log, with no phases. */
export function LifeStageContent({
  overview,
  lifeStage,
  dosha,
  onLogDay,
}: LifeStageContentProps): ReactNode {
  const { t } = useTranslation();
  const { data: summary } = useCycleSummaryQuery();
  const mayHavePeriod = lifeStage === 'postpartum' && summary?.isMenstruating;
  return (
    <>
      <HeroPanel>
        <Pill
          label={t(`cycle.stages.${lifeStage}.label`)}
          icon={STAGE_ICONS[lifeStage]}
          tone={tones.onGreen}
        />
        <AppText role="heading" variant="title" color={colors.white}>
          {t(`cycle.stages.${lifeStage}.title`)}
        </AppText>
        <AppText color={colors.onGreen}>
          {t(`cycle.stages.${lifeStage}.message`)}
        </AppText>
      </HeroPanel>
      {mayHavePeriod && (
        <StageChangeCard message={t('cycle.stages.postpartum.bleeding')} />
      )}
      <CalendarCard hasPrediction={false} onDayPress={onLogDay} />
      <Card>
        <ListRow
          icon={IconStethoscope}
          tone={tones.danger}
          title={t(`cycle.stages.${lifeStage}.warningTitle`)}
        />
        {WARNING_KEYS.map(key => (
          <Row key={key} gap={8} align="flex-start">
            <View style={styles.bullet}>
              <Icon icon={IconPointFilled} size={14} color={colors.danger} />
            </View>
            <AppText>{t(`cycle.stages.${lifeStage}.warnings.${key}`)}</AppText>
          </Row>
        ))}
      </Card>
      <GuidanceSection
        title={t('cycle.guidance.stageTitle')}
        topic={lifeStage}
        dosha={dosha}
      />
      {!mayHavePeriod && (
        <StageChangeCard message={t(`cycle.stages.${lifeStage}.change`)} />
      )}
      {overview.hasPastCycles && <HistorySection overview={overview} />}
    </>
  );
}

function StageChangeCard({ message }: { message: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Card>
      <AppText>{message}</AppText>
      <Button
        isCompact
        variant="secondary"
        label={t('cycle.updateStage')}
        onPress={() => navigation.navigate('Assessment')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  bullet: { paddingTop: 4 },
});
