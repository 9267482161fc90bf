import IconLungs from '@tabler/icons-react-native/IconLungs';
import IconMoonStars from '@tabler/icons-react-native/IconMoonStars';
import IconSoup from '@tabler/icons-react-native/IconSoup';
import IconWind from '@tabler/icons-react-native/IconWind';
import IconYoga from '@tabler/icons-react-native/IconYoga';
import type { IconGlyph } from '../../components/Icon';
import type { TaskCategory } from '../../domain/plan/types';
import { tones, type Tone } from '../../theme';

export const CATEGORY_STYLES: Record<
  TaskCategory,
  { icon: IconGlyph; tone: Tone }
> = {
  yoga: { icon: IconYoga, tone: tones.primary },
  pranayama: { icon: IconLungs, tone: tones.luteal },
  nutrition: { icon: IconSoup, tone: tones.pitta },
  breathing: { icon: IconWind, tone: tones.vata },
  sleep: { icon: IconMoonStars, tone: tones.kapha },
};
