import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { SectionHeader } from '../../components/SectionHeader';
import { Column, Row } from '../../components/Stack';
import { getScoreLevel } from '../../domain/scores/levels';
import type { DailySnapshot, ScoreProfile } from '../../domain/scores/types';
import { useFormats } from '../../hooks/useFormats';
import { radii, tones } from '../../theme';

interface RecentScoresProps {
  snapshot: DailySnapshot;
  profile: ScoreProfile;
}

export function RecentScores({
  snapshot,
  profile,
}: RecentScoresProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormats();
  if (snapshot.recentScores.every(({ scores }) => scores[profile] === null)) {
    return null;
  }

  return (
    <>
      <SectionHeader title={t('home.detail.lastDays')} />
      <Card style={styles.card}>
        <Row gap={3}>
          {snapshot.recentScores.map(
            ({ date, scores: { [profile]: score } }) => {
              const level = score === null ? null : getScoreLevel(score);
              const tone = tones[level ?? 'neutral'];
              const description = level
                ? `${score}, ${t(`common.scoreLevels.${level}`)}`
                : t('home.detail.noScore');
              return (
                <Column
                  key={date}
                  accessible
                  role="img"
                  aria-label={`${formatDate(date, 'weekdayDayMonth')}: ${description}`}
                  gap={4}
                  align="center"
                  isFlexible
                >
                  <View style={[styles.disc, { backgroundColor: tone.fill }]}>
                    <AppText
                      weight="semiBold"
                      color={tone.text}
                      maxFontSizeMultiplier={1.3}
                    >
                      {score ?? '–'}
                    </AppText>
                  </View>
                  <AppText
                    variant="caption"
                    weight={date === snapshot.date ? 'semiBold' : 'regular'}
                    maxFontSizeMultiplier={1.3}
                  >
                    {formatDate(date, 'weekdayShort')}
                  </AppText>
                </Column>
              );
            },
          )}
        </Row>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 10 },
  disc: {
    width: '100%',
    maxWidth: 40,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
