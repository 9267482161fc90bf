import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { colors } from '../theme';
import { LOTUS_PATHS } from '../theme/lotus';

interface LotusProps {
  size: number;
  color?: string;
  strokeWidth?: number;
}

export function Lotus({
  size,
  color = colors.gold,
  strokeWidth = 4.5,
}: LotusProps): ReactNode {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Path
        d={LOTUS_PATHS.join('')}
        fill="none"
        stroke={color}
        strokeWidth={strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
