import IconBatteryCharging from '@tabler/icons-react-native/IconBatteryCharging';
import IconDropletHeart from '@tabler/icons-react-native/IconDropletHeart';
import IconHeartbeat from '@tabler/icons-react-native/IconHeartbeat';
import IconLungs from '@tabler/icons-react-native/IconLungs';
import IconTemperature from '@tabler/icons-react-native/IconTemperature';
import IconZzz from '@tabler/icons-react-native/IconZzz';
import type { ScoreState } from '../domain/advice/scoreState';
import type { ScoreProfile } from '../domain/scores/types';
import { tones, type Tone } from '../theme';
import type { IconGlyph } from './Icon';
import { getNoticeTone } from './SafetyNoticeCard';

export const PROFILE_ICONS: Record<ScoreProfile, IconGlyph> = {
  cardiac: IconHeartbeat,
  sleep: IconZzz,
  recovery: IconBatteryCharging,
  respiratory: IconLungs,
  temperature: IconTemperature,
  circulatory: IconDropletHeart,
};

export function getScoreTone(state: ScoreState): Tone {
  if (state.kind === 'notice') {
    return getNoticeTone(state.notice.kind);
  }
  return state.kind === 'scored' ? tones[state.level] : tones.neutral;
}
