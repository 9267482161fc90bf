import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Takes over the back button for a page outside the navigator, unless `listener` is null. */
export function useAndroidBack(listener: (() => void) | null): void {
  const isEnabled = listener !== null && Platform.OS === 'android';
  const handleBack = useEffectEvent(() => listener?.());

  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        handleBack();
        return true;
      },
    );
    return () => subscription.remove();
  }, [isEnabled]);
}
