import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes } from '../theme';
import { useIsKeyboardVisible } from './useIsKeyboardVisible';

interface ScreenPadding {
  gutter: number;
  top: number;
  /** Clears the home bar and, on a tab, the floating tab bar; the keyboard hides both. */
  bottom: number;
}

export function useScreenPadding(): ScreenPadding {
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const isTab = use(BottomTabBarHeightContext) !== undefined;
  const clearance = insets.bottom + (isTab ? sizes.tabBarClearance : 16);
  const isKeyboardVisible = useIsKeyboardVisible();
  return {
    gutter: width < sizes.minRegularWidth ? 16 : 20,
    top: insets.top + 12,
    bottom: isKeyboardVisible ? 8 : clearance,
  };
}
