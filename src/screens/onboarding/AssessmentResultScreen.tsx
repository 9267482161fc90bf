import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DOSHA_ICONS } from '../../components/doshaIcons';
import { HeroScreen } from '../../components/HeroScreen';
import { Icon } from '../../components/Icon';
import { ProgressBar } from '../../components/ProgressBar';
import { QueryFallback } from '../../components/QueryFallback';
import { SectionHeader } from '../../components/SectionHeader';
import { Column, Row } from '../../components/Stack';
import {
  QUIZ_TOPICS,
  tallyDoshas,
  type DoshaTally,
} from '../../domain/profile/doshaQuiz';
import { DOSHAS } from '../../domain/profile/types';
import type { StackScreenProps } from '../../navigation/routes';
import {
  useAssessmentDraftQuery,
  useProfileQuery,
  useSaveAssessmentDraftMutation,
} from '../../store/slices/profileSlice';
import { colors, radii, shadows, tones } from '../../theme';
import { PlanReasonCard } from './PlanReasonCard';

function DoshaMeters({ tally }: { tally: DoshaTally }): ReactNode {
  const { t } = useTranslation();
  return DOSHAS.map(dosha => {
    const fraction = tally[dosha] / QUIZ_TOPICS.length;
    return (
      <Column key={dosha} gap={4}>
        <Row justify="space-between">
          <AppText weight="medium" color={colors.text}>
            {t(`common.doshas.${dosha}`)}
          </AppText>
          <AppText weight="semiBold" color={tones[dosha].text}>
            {Math.round(fraction * 100)}%
          </AppText>
        </Row>
        <ProgressBar fraction={fraction} color={tones[dosha].mark} />
      </Column>
    );
  });
}

export function AssessmentResultScreen({
  navigation,
}: StackScreenProps<'AssessmentResult'>): ReactNode {
  const { t } = useTranslation();
  const profileQuery = useProfileQuery();
  const { data: draft } = useAssessmentDraftQuery();
  const [saveDraft] = useSaveAssessmentDraftMutation();
  const profile = profileQuery.data;
  if (!profile) {
    return <QueryFallback query={profileQuery} />;
  }

  function continueToPairing(): void {
    navigation.reset({
      index: 1,
      routes: [
        { name: 'Tabs' },
        { name: 'PairBand', params: { isOnboarding: true } },
      ],
    });
    void saveDraft(null);
  }

  const { dosha } = profile;
  return (
    <HeroScreen
      hero={
        <Column gap={0} align="center">
          <View style={styles.medallion}>
            <Icon
              icon={DOSHA_ICONS[dosha]}
              size={40}
              color={tones[dosha].text}
              strokeWidth={1.6}
            />
          </View>
          <AppText weight="semiBold" color={colors.goldOnGreen}>
            {t('onboarding.result.eyebrow')}
          </AppText>
          <AppText role="heading" variant="hero" color={colors.white}>
            {t(`common.doshas.${dosha}`)}
          </AppText>
          <AppText color={colors.onGreen}>
            {t(`onboarding.result.elements.${dosha}`)}
          </AppText>
        </Column>
      }
    >
      <Card style={styles.raised}>
        {draft?.answers.dosha === 'quiz' && (
          <DoshaMeters tally={tallyDoshas(draft.answers)} />
        )}
        <AppText>{t(`onboarding.result.descriptions.${dosha}`)}</AppText>
        <AppText variant="caption">{t('onboarding.result.tradition')}</AppText>
      </Card>
      <SectionHeader title={t('onboarding.result.yourPlan')} />
      <PlanReasonCard profile={profile} />
      <Button
        label={t('common.continue')}
        onPress={continueToPairing}
        style={styles.continue}
      />
    </HeroScreen>
  );
}

const styles = StyleSheet.create({
  medallion: {
    width: 84,
    height: 84,
    alignItems: 'center',
    justifyContent: 'center',
    marginVertical: 14,
    borderWidth: 3,
    borderColor: colors.gold,
    borderRadius: radii.pill,
    backgroundColor: colors.cream,
  },
  raised: { boxShadow: shadows.card },
  continue: { marginTop: 'auto' },
});
