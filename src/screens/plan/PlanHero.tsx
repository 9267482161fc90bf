import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import { PRACTICE_THUMBNAILS } from '../../assets/illustrations';
import { AppText } from '../../components/AppText';
import { HeroPanel } from '../../components/HeroPanel';
import { ProgressBar } from '../../components/ProgressBar';
import { Column, Row } from '../../components/Stack';
import type { PlanType } from '../../domain/plan/types';
import { colors, radii } from '../../theme';
import { useIsNarrow } from './useIsNarrow';

interface PlanHeroProps {
  type: PlanType;
  eyebrow: string;
  subtitle: string;
  /** 0 to 1. */
  progress: number;
  children?: ReactNode;
}

export function PlanHero({
  type,
  eyebrow,
  subtitle,
  progress,
  children,
}: PlanHeroProps): ReactNode {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  return (
    <HeroPanel>
      <Row>
        <Column gap={0} isFlexible>
          <AppText weight="semiBold" color={colors.goldOnGreen}>
            {eyebrow}
          </AppText>
          <AppText role="heading" variant="title" color={colors.white}>
            {t(`plan.names.${type}`)}
          </AppText>
          <AppText variant="small" color={colors.onGreen}>
            {subtitle}
          </AppText>
          <ProgressBar
            fraction={progress}
            color={colors.goldOnGreen}
            trackColor={colors.glassStrong}
            style={styles.progress}
          />
        </Column>
        {!isNarrow && (
          <Image
            aria-hidden
            source={PRACTICE_THUMBNAILS.vrikshasana}
            style={styles.picture}
          />
        )}
      </Row>
      {children}
    </HeroPanel>
  );
}

const styles = StyleSheet.create({
  progress: { marginTop: 10 },
  picture: { width: 88, height: 88, borderRadius: radii.pill },
});
