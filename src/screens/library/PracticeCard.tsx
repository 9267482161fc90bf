import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import { PRACTICE_IMAGES } from '../../assets/illustrations';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Pill } from '../../components/Pill';
import { Column } from '../../components/Stack';
import { isPracticeSafe } from '../../domain/practice/contraindications';
import { listMatchingSymptoms } from '../../domain/practice/recommendations';
import {
  isPhysicalPractice,
  type LibraryItem,
  type PractitionerState,
} from '../../domain/practice/types';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useLanguage } from '../../hooks/useLanguage';
import { colors, tones } from '../../theme';

/** The padding and border on both sides of the text. */
export const CARD_TEXT_INSET = 22;

/** The `cardTitle` font size over the `small` one, rounded up. */
const LARGE_TITLE_RATIO = 1.17;

interface PracticeCardProps {
  item: LibraryItem;
  state: PractitionerState;
  width: number;
  /** The width of the longest word of any title in the `small` variant. */
  longestWordWidth: number;
}

export function PracticeCard({
  item,
  state,
  width,
  longestWordWidth,
}: PracticeCardProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useAppNavigation();
  const [symptom] = listMatchingSymptoms(item, state);
  const defaultTag = isPhysicalPractice(item)
    ? t(`library.intensities.${item.intensity}`)
    : t(`library.kinds.${item.kind}`);
  const tag = symptom ? t(`plan.reasons.${symptom}`) : defaultTag;
  const fitsLargeTitle =
    longestWordWidth * LARGE_TITLE_RATIO <= width - CARD_TEXT_INSET;

  return (
    <Card
      onPress={() => navigation.navigate('Practice', { practiceId: item.id })}
      style={[styles.card, { width }]}
    >
      <Image
        aria-hidden
        source={PRACTICE_IMAGES[item.id]}
        // Android then decodes the picture at the card's size, which saves memory.
        resizeMethod="resize"
        style={[styles.image, { height: width }]}
      />
      <Column gap={0} style={styles.text}>
        <AppText
          variant={fitsLargeTitle ? 'cardTitle' : 'small'}
          weight="semiBold"
          color={colors.text}
        >
          {item.title[language]}
        </AppText>
        <AppText variant="caption" style={styles.meaning}>
          {item.meaning[language]}
        </AppText>
        {isPracticeSafe(item, state) ? (
          <AppText variant="caption" weight="semiBold" color={colors.primary}>
            {`${t('common.minutes', { count: item.durationMinutes })} · ${tag}`}
          </AppText>
        ) : (
          <Pill label={t('library.skipForNow')} tone={tones.warning} />
        )}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  image: { width: '100%', backgroundColor: colors.cream },
  text: { flexGrow: 1, padding: 10 },
  meaning: { flexGrow: 1, marginBottom: 4 },
});
