import IconChevronRight from '@tabler/icons-react-native/IconChevronRight';
import IconPlayerPlay from '@tabler/icons-react-native/IconPlayerPlay';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { PRACTICE_THUMBNAILS } from '../assets/illustrations';
import { LIBRARY_ITEMS } from '../content/library';
import type { PracticeId } from '../domain/practice/types';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useLanguage } from '../hooks/useLanguage';
import { colors, radii } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { LongestWordMeasure } from './LongestWordMeasure';
import { Column } from './Stack';
import { Touchable } from './Touchable';

const IMAGE_SIZES = { hero: 48, card: 68, compact: 44 } as const;
const PLAY_DISC_SIZE = 40;
const GAP = 12;
/** The widest padding and border of the variants, on both sides together. */
const ROW_INSET = 24;

interface PracticeRowProps {
  practiceId: PracticeId;
  /** `hero` sits on a green panel, `card` on the page, `compact` inside a card. */
  variant: keyof typeof IMAGE_SIZES;
}

export function PracticeRow({
  practiceId,
  variant,
}: PracticeRowProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useAppNavigation();
  const { kind, title, durationMinutes, benefits } = LIBRARY_ITEMS[practiceId];
  const duration = t('common.minutes', { count: durationMinutes });
  const imageSize = IMAGE_SIZES[variant];
  const titleVariant = variant === 'compact' ? 'body' : 'cardTitle';
  const [rowWidth, setRowWidth] = useState(Infinity);
  const [wordWidth, setWordWidth] = useState(0);
  // A Sanskrit name is one long word, so the icon and then the image make room for it.
  const spareWidth = rowWidth - ROW_INSET - wordWidth - (imageSize + GAP);
  const hasImage = spareWidth >= 0;
  const hasIcon = spareWidth >= PLAY_DISC_SIZE + GAP;

  return (
    <Touchable
      aria-label={`${title[language]}, ${duration}`}
      onPress={() => navigation.navigate('Practice', { practiceId })}
      onLayout={event => setRowWidth(event.nativeEvent.layout.width)}
      style={[styles.row, styles[variant]]}
    >
      <LongestWordMeasure
        texts={[title[language]]}
        variant={titleVariant}
        onMeasure={setWordWidth}
      />
      {hasImage && (
        <Image
          aria-hidden
          source={PRACTICE_THUMBNAILS[practiceId]}
          style={[styles.image, { width: imageSize, height: imageSize }]}
        />
      )}
      <Column gap={0} isFlexible>
        {variant === 'hero' && (
          <AppText variant="caption">{`${t('library.tryToday')} · ${duration}`}</AppText>
        )}
        {variant === 'card' && (
          <AppText variant="caption" weight="semiBold" color={colors.primary}>
            {`${t(`library.kinds.${kind}`)} · ${duration}`}
          </AppText>
        )}
        <AppText variant={titleVariant} weight="semiBold" color={colors.text}>
          {title[language]}
        </AppText>
        {variant === 'card' && (
          <AppText variant="caption">{benefits[0][language]}</AppText>
        )}
        {variant === 'compact' && (
          <AppText variant="caption">{duration}</AppText>
        )}
      </Column>
      {hasIcon && variant === 'hero' && (
        <View style={styles.playDisc}>
          <Icon icon={IconPlayerPlay} color={colors.onGold} />
        </View>
      )}
      {hasIcon && variant !== 'hero' && <Icon icon={IconChevronRight} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    padding: 8,
    paddingRight: 12,
    borderRadius: radii.button,
  },
  hero: { backgroundColor: colors.card },
  card: {
    padding: 10,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  compact: { backgroundColor: colors.primaryTint5 },
  image: { borderRadius: radii.tile, backgroundColor: colors.cream },
  playDisc: {
    width: PLAY_DISC_SIZE,
    height: PLAY_DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.gold,
  },
});
