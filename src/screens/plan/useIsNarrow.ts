import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 350;

/** True when a small phone or large text would break a long name beside a picture. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
