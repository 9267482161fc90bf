import IconBabyBottle from '@tabler/icons-react-native/IconBabyBottle';
import IconBone from '@tabler/icons-react-native/IconBone';
import IconCalendarHeart from '@tabler/icons-react-native/IconCalendarHeart';
import IconDroplet from '@tabler/icons-react-native/IconDroplet';
import IconFlame from '@tabler/icons-react-native/IconFlame';
import IconFlower from '@tabler/icons-react-native/IconFlower';
import IconLeaf from '@tabler/icons-react-native/IconLeaf';
import IconLemon from '@tabler/icons-react-native/IconLemon';
import IconMoon from '@tabler/icons-react-native/IconMoon';
import IconSalad from '@tabler/icons-react-native/IconSalad';
import IconWalk from '@tabler/icons-react-native/IconWalk';
import IconWind from '@tabler/icons-react-native/IconWind';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { FadeInView } from '../../components/FadeInView';
import { HeroPanel } from '../../components/HeroPanel';
import type { IconGlyph } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { SectionHeader } from '../../components/SectionHeader';
import { Row } from '../../components/Stack';
import type { LifeStage } from '../../domain/profile/types';
import { useScreenPadding } from '../../hooks/useScreenPadding';
import { useBandMetrics } from '../../store/slices/bandSlice';
import { colors } from '../../theme';
import { listStarters, type Starter } from './starters';

const STARTER_ICONS: Record<Starter, IconGlyph> = {
  lastNightSleep: IconMoon,
  poorSleep: IconMoon,
  nextPeriod: IconCalendarHeart,
  cramps: IconDroplet,
  iron: IconLeaf,
  stress: IconWind,
  pregnancyFood: IconSalad,
  pregnancyExercise: IconWalk,
  postpartumExercise: IconWalk,
  breastfeeding: IconBabyBottle,
  nausea: IconLemon,
  hotFlashes: IconFlame,
  menopause: IconFlower,
  bones: IconBone,
};

interface AskIntroProps {
  lifeStage: LifeStage;
  onAsk: (question: string) => void;
}

/** The empty chat. */
export function AskIntro({ lifeStage, onAsk }: AskIntroProps): ReactNode {
  const { t } = useTranslation();
  const { gutter } = useScreenPadding();
  const hasBand = Boolean(useBandMetrics());
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingHorizontal: gutter }]}
    >
      <HeroPanel style={styles.hero}>
        <AppText variant="section" color={colors.white}>
          {t('ask.intro.title')}
        </AppText>
        <AppText color={colors.onGreen}>{t('ask.intro.message')}</AppText>
      </HeroPanel>
      <SectionHeader title={t('ask.intro.starters')} />
      {listStarters(lifeStage, hasBand).map((starter, index) => {
        const question = t(`ask.starters.${starter}`);
        return (
          <FadeInView key={starter} index={index}>
            <Card onPress={() => onAsk(question)} style={styles.starter}>
              <Row>
                <IconTile icon={STARTER_ICONS[starter]} />
                <AppText weight="medium" color={colors.text}>
                  {question}
                </AppText>
              </Row>
            </Card>
          </FadeInView>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: 10, paddingVertical: 4 },
  hero: { gap: 4 },
  starter: { padding: 10 },
});
