import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes } from '../theme';

/** The tab bar, its margin and the raised part of its centre disc. */
const TAB_BAR_CLEARANCE = sizes.tabBar + 44;

interface ScreenPadding {
  gutter: number;
  top: number;
  /** Clears the home bar and, on a tab, the floating tab bar. */
  bottom: number;
}

export function useScreenPadding(): ScreenPadding {
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const isTab = use(BottomTabBarHeightContext) !== undefined;
  return {
    gutter: width < 360 ? 16 : 20,
    top: insets.top + 12,
    bottom: insets.bottom + (isTab ? TAB_BAR_CLEARANCE : 16),
  };
}
