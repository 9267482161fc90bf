import IconAlertTriangle from '@tabler/icons-react-native/IconAlertTriangle';
import IconHourglass from '@tabler/icons-react-native/IconHourglass';
import IconMinus from '@tabler/icons-react-native/IconMinus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScoreState } from '../domain/advice/scoreState';
import { colors } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { ProgressRing } from './ProgressRing';
import { getScoreTone } from './scoreStyles';

const WAITING_KINDS: readonly ScoreState['kind'][] = [
  'learning',
  'needsMoreEntries',
  'sleepPending',
];

const VARIANTS = {
  card: { size: 54, strokeWidth: 5, iconSize: 20, trackColor: colors.track },
  hero: {
    size: 112,
    strokeWidth: 9,
    iconSize: 36,
    trackColor: colors.glassStrong,
  },
} as const;

interface ScoreRingProps {
  state: ScoreState;
  variant: keyof typeof VARIANTS;
}

export function ScoreRing({ state, variant }: ScoreRingProps): ReactNode {
  const { t } = useTranslation();
  const { iconSize, ...ringProps } = VARIANTS[variant];
  const isHero = variant === 'hero';
  const color = isHero ? colors.goldOnGreen : getScoreTone(state).mark;

  if (state.kind === 'scored') {
    return (
      <ProgressRing {...ringProps} color={color} fraction={state.score / 100}>
        <AppText
          variant={isHero ? 'hero' : 'section'}
          color={isHero ? colors.white : colors.text}
          maxFontSizeMultiplier={1.3}
        >
          {state.score}
        </AppText>
        {isHero && (
          <AppText
            variant="caption"
            color={colors.onGreen}
            maxFontSizeMultiplier={1.3}
          >
            {t('home.detail.outOf')}
          </AppText>
        )}
      </ProgressRing>
    );
  }

  const isNotice = state.kind === 'notice';
  const emptyIcon = WAITING_KINDS.includes(state.kind)
    ? IconHourglass
    : IconMinus;
  return (
    <ProgressRing {...ringProps} color={color} fraction={isNotice ? 1 : 0}>
      <Icon
        icon={isNotice ? IconAlertTriangle : emptyIcon}
        size={iconSize}
        color={color}
      />
    </ProgressRing>
  );
}
