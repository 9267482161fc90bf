import IconCalendarHeart from '@tabler/icons-react-native/IconCalendarHeart';
import IconClock from '@tabler/icons-react-native/IconClock';
import IconDroplet from '@tabler/icons-react-native/IconDroplet';
import IconMoon from '@tabler/icons-react-native/IconMoon';
import IconSeedling from '@tabler/icons-react-native/IconSeedling';
import IconSun from '@tabler/icons-react-native/IconSun';
import type { IconGlyph } from '../../components/Icon';
import type { CycleStatus } from '../../domain/cycle/summarizeCycle';
import type { CyclePhase } from '../../domain/cycle/types';
import { colors, tones, type Tone } from '../../theme';

export const STATUS_APPEARANCE: Record<
  CycleStatus,
  { icon: IconGlyph; tone: Tone }
> = {
  menstruation: { icon: IconDroplet, tone: tones.menstruation },
  follicular: { icon: IconSeedling, tone: tones.follicular },
  ovulation: { icon: IconSun, tone: tones.ovulation },
  luteal: { icon: IconMoon, tone: tones.luteal },
  between: { icon: IconCalendarHeart, tone: tones.primary },
  late: { icon: IconClock, tone: tones.luteal },
};

export function getPhaseColor(phase: CyclePhase | null): string {
  return phase ? tones[phase].mark : colors.mint;
}
