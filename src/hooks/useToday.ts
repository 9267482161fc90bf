import { useCallback, useSyncExternalStore } from 'react';
import type { IsoDate } from '../domain/dates';
import { getToday } from '../services/context';
import { useServices } from './useServices';

/** Today's date; it rolls over with the change event at midnight and on resume. */
export function useToday(): IsoDate {
  const context = useServices();
  const subscribe = useCallback(
    (listener: () => void) => {
      context.events.on('change', listener);
      return () => context.events.off('change', listener);
    },
    [context],
  );
  return useSyncExternalStore(subscribe, () => getToday(context));
}
