import { useEffect } from 'react';
import { useAppNavigation } from './useAppNavigation';
import { useServices } from './useServices';

/** Opens the alert of a tapped notification. Call it once, in a screen of the stack. */
export function useAlertNavigation(): void {
  const { notifier } = useServices();
  const navigation = useAppNavigation();
  useEffect(
    () =>
      notifier.onOpen(alertId =>
        navigation.navigate('Alerts', { alertId }, { pop: true }),
      ),
    [notifier, navigation],
  );
}
