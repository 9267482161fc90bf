import IconBabyCarriage from '@tabler/icons-react-native/IconBabyCarriage';
import IconFlower from '@tabler/icons-react-native/IconFlower';
import IconHearts from '@tabler/icons-react-native/IconHearts';
import type { IconGlyph } from '../../components/Icon';
import { hasMenstrualCycles, type LifeStage } from '../../domain/profile/types';

export type StageWithoutCycles = Exclude<
  LifeStage,
  'menstruating' | 'perimenopause'
>;

export const STAGE_ICONS: Record<StageWithoutCycles, IconGlyph> = {
  pregnant: IconHearts,
  postpartum: IconBabyCarriage,
  menopause: IconFlower,
};

export function isStageWithoutCycles(
  lifeStage: LifeStage,
): lifeStage is StageWithoutCycles {
  return !hasMenstrualCycles(lifeStage);
}
