import IconDroplet from '@tabler/icons-react-native/IconDroplet';
import IconFlame from '@tabler/icons-react-native/IconFlame';
import IconWind from '@tabler/icons-react-native/IconWind';
import type { Dosha } from '../domain/profile/types';
import type { IconGlyph } from './Icon';

export const DOSHA_ICONS: Record<Dosha, IconGlyph> = {
  vata: IconWind,
  pitta: IconFlame,
  kapha: IconDroplet,
};
