import sharp, { type Sharp } from 'sharp';
import { colors } from '../../src/theme';
import { LOTUS_PATHS } from '../../src/theme/lotus';

const LOTUS_SIZE = 100;

export interface LotusStyle {
  color: string;
  /** The side of the lotus's view box, as a fraction of the side of the image. */
  coverage: number;
  /** In units of the lotus's view box. */
  strokeWidth: number;
}

export interface LotusBackground {
  color: string;
  /** As a fraction of the side of the image: 0 is a square and 0.5 a circle. */
  cornerRadius: number;
}

function getViewport({ coverage }: LotusStyle): {
  size: number;
  margin: number;
} {
  const size = Math.round(LOTUS_SIZE / coverage);
  return { size, margin: (size - LOTUS_SIZE) / 2 };
}

export function renderLotus(
  sizePx: number,
  style: LotusStyle,
  background?: LotusBackground,
): Sharp {
  const { size, margin } = getViewport(style);
  const backgroundRect = background
    ? `<rect width="${size}" height="${size}" rx="${size * background.cornerRadius}" fill="${background.color}"/>`
    : '';
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}" viewBox="0 0 ${size} ${size}">
    ${backgroundRect}
    <path d="${LOTUS_PATHS.join(' ')}" transform="translate(${margin} ${margin})" fill="none"
      stroke="${style.color}" stroke-width="${style.strokeWidth}" stroke-linecap="round" stroke-linejoin="round"/>
  </svg>`;
  return sharp(Buffer.from(svg));
}

export function createLotusVectorDrawable(
  sizeDp: number,
  style: LotusStyle,
): string {
  const { size, margin } = getViewport(style);
  return `<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${sizeDp}dp"
    android:height="${sizeDp}dp"
    android:viewportWidth="${size}"
    android:viewportHeight="${size}">
    <group android:translateX="${margin}" android:translateY="${margin}">
        <path
            android:pathData="${LOTUS_PATHS.join(' ')}"
            android:strokeColor="${style.color}"
            android:strokeWidth="${style.strokeWidth}"
            android:strokeLineCap="round"
            android:strokeLineJoin="round" />
    </group>
</vector>`;
}

/** The lotus on a launcher icon that the system shows in full. */
export const LAUNCHER_STYLE: LotusStyle = {
  color: colors.gold,
  coverage: 0.72,
  strokeWidth: 4,
};
