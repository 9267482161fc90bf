import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation';

/** Calls `listener` when the screen loses focus or the app leaves the foreground. */
export function useLeaveListener(listener: () => void): void {
  const navigation = useAppNavigation();
  const handleLeave = useEffectEvent(listener);

  useEffect(() => {
    const removeBlurListener = navigation.addListener('blur', () =>
      handleLeave(),
    );
    const subscription = AppState.addEventListener('change', appState => {
      if (appState !== 'active') {
        handleLeave();
      }
    });
    return () => {
      removeBlurListener();
      subscription.remove();
    };
  }, [navigation]);
}
