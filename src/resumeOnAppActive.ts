import { AppState } from 'react-native';
import type { ServiceContext } from './services/context';
import { resumeServices } from './services/lifecycle';

/**
 * Call it outside React: when Android opens a new activity in a running process,
 * `active` can be reported before the tree mounts. Returns the stop function.
 */
export function resumeOnAppActive(context: ServiceContext): () => void {
  const subscription = AppState.addEventListener('change', state => {
    if (state === 'active') {
      void resumeServices(context);
    }
  });
  return () => subscription.remove();
}
