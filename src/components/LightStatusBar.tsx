import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StatusBar } from 'react-native';

/** Light status-bar icons while a screen with a dark top is focused. */
export function LightStatusBar(): ReactNode {
  return useIsFocused() && <StatusBar barStyle="light-content" />;
}
