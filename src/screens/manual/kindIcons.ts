import IconActivityHeartbeat from '@tabler/icons-react-native/IconActivityHeartbeat';
import IconDroplet from '@tabler/icons-react-native/IconDroplet';
import IconGauge from '@tabler/icons-react-native/IconGauge';
import IconLungs from '@tabler/icons-react-native/IconLungs';
import IconRun from '@tabler/icons-react-native/IconRun';
import IconSoup from '@tabler/icons-react-native/IconSoup';
import IconWind from '@tabler/icons-react-native/IconWind';
import type { IconGlyph } from '../../components/Icon';
import type { ManualKind } from '../../domain/manual/types';

export const KIND_ICONS: Record<ManualKind, IconGlyph> = {
  bloodPressure: IconGauge,
  glucoseFasting: IconDroplet,
  glucoseAfterMeal: IconSoup,
  rhr: IconActivityHeartbeat,
  spo2: IconLungs,
  respRate: IconWind,
  vo2max: IconRun,
};
