import IconChevronLeft from '@tabler/icons-react-native/IconChevronLeft';
import IconClock from '@tabler/icons-react-native/IconClock';
import IconFlower from '@tabler/icons-react-native/IconFlower';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Image,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PRACTICE_IMAGES } from '../../assets/illustrations';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { Pill } from '../../components/Pill';
import { SectionHeader } from '../../components/SectionHeader';
import { Column, Row } from '../../components/Stack';
import { LIBRARY_ITEMS } from '../../content/library';
import {
  isPracticeSafe,
  needsDoctorApproval,
} from '../../domain/practice/contraindications';
import {
  isPhysicalPractice,
  type BreathPattern,
  type LibraryItem,
} from '../../domain/practice/types';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useLanguage } from '../../hooks/useLanguage';
import { useScreenPadding } from '../../hooks/useScreenPadding';
import type { StackScreenProps } from '../../navigation/routes';
import { usePractitionerStateQuery } from '../../store/slices/practiceSlice';
import { colors, radii, sizes } from '../../theme';
import { formatBreathPattern } from './formatBreathPattern';
import { PlayerBar } from './PlayerBar';
import { PracticeBenefits, PracticeCautions } from './PracticeNotes';
import { PracticeWarning } from './PracticeWarning';
import { StepRow } from './StepRow';
import { useCurrentStepScroll } from './useCurrentStepScroll';
import { useVoiceGuide } from './useVoiceGuide';

const MAX_IMAGE_SIZE = 480;

export function PracticeScreen({
  route,
}: StackScreenProps<'Practice'>): ReactNode {
  const { practiceId } = route.params;
  // Opening the suggested alternative reuses this route; the key resets playback and scrolling.
  return <PracticeView key={practiceId} item={LIBRARY_ITEMS[practiceId]} />;
}

function PracticeView({ item }: { item: LibraryItem }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  const { gutter, top } = useScreenPadding();
  const imageSize = Math.min(useWindowDimensions().width, MAX_IMAGE_SIZE);
  const guide = useVoiceGuide(item.id);
  const { scrollProps, contentRef, currentStepRef } = useCurrentStepScroll(
    guide.status === 'playing' ? guide.currentStepIndex : null,
  );
  const { data: state } = usePractitionerStateQuery();
  const isExcluded = state !== undefined && !isPracticeSafe(item, state);
  // The cautions adapt the steps to pregnancy and illness, so she must read them first.
  const areCautionsFirst =
    state !== undefined &&
    needsDoctorApproval(state) &&
    isPhysicalPractice(item) &&
    !isExcluded;

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <ScrollView {...scrollProps}>
        <View ref={contentRef} collapsable={false}>
          <Image
            accessible
            role="img"
            aria-label={item.meaning[language]}
            source={PRACTICE_IMAGES[item.id]}
            style={[styles.image, { width: imageSize, height: imageSize }]}
          />
          <Column style={[styles.sheet, { paddingHorizontal: gutter }]}>
            <PracticeTitle item={item} />
            <PracticeWarning item={item} state={state} />
            {areCautionsFirst && <PracticeCautions item={item} />}
            {item.breathPattern && !isExcluded && (
              <BreathGuideLink item={item} pattern={item.breathPattern} />
            )}
            {areCautionsFirst && (
              <SectionHeader title={t('library.practice.steps')} />
            )}
            <Column
              role="radiogroup"
              aria-label={t('library.practice.steps')}
              gap={2}
            >
              {item.steps.map((step, index) => (
                <View
                  key={step.en}
                  ref={
                    index === guide.currentStepIndex
                      ? currentStepRef
                      : undefined
                  }
                  collapsable={false}
                >
                  <StepRow
                    number={index + 1}
                    text={step[language]}
                    isCurrent={index === guide.currentStepIndex}
                    onPress={() => guide.playStep(index)}
                  />
                </View>
              ))}
            </Column>
            <PracticeBenefits item={item} />
            {!areCautionsFirst && <PracticeCautions item={item} />}
          </Column>
        </View>
      </ScrollView>
      <View style={[styles.backButton, { top, left: gutter }]}>
        <IconButton
          icon={IconChevronLeft}
          label={t('common.back')}
          onPress={navigation.goBack}
        />
      </View>
      <PlayerBar item={item} guide={guide} />
      {guide.player}
    </View>
  );
}

function PracticeTitle({ item }: { item: LibraryItem }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const otherTitle = item.title[language === 'hi' ? 'en' : 'hi'];
  return (
    <Column gap={0}>
      <Row gap={4} justify="space-between" isWrapping>
        <AppText role="heading" variant="page">
          {item.title[language]}
        </AppText>
        <View>
          <Pill
            icon={IconClock}
            label={t('common.minutes', { count: item.durationMinutes })}
          />
        </View>
      </Row>
      <AppText variant="small">{`${otherTitle} · ${item.meaning[language]}`}</AppText>
    </Column>
  );
}

function BreathGuideLink({
  item,
  pattern,
}: {
  item: LibraryItem;
  pattern: BreathPattern;
}): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useAppNavigation();
  return (
    <Card
      onPress={() =>
        navigation.navigate('Breathing', {
          ...pattern,
          title: item.title[language],
        })
      }
    >
      <ListRow
        icon={IconFlower}
        title={t('library.breathing.title')}
        subtitle={formatBreathPattern(t, pattern)}
        hasChevron
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  image: {
    alignSelf: 'center',
    borderTopLeftRadius: radii.hero,
    borderTopRightRadius: radii.hero,
  },
  sheet: {
    marginTop: -radii.hero,
    paddingTop: 18,
    paddingBottom: sizes.cardGap,
    borderTopLeftRadius: radii.hero,
    borderTopRightRadius: radii.hero,
    backgroundColor: colors.page,
  },
  backButton: { position: 'absolute' },
});
