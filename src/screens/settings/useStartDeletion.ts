import { createContext, use } from 'react';

export const StartDeletionContext = createContext<(() => void) | null>(null);

/** Returns the function that closes every screen and deletes all data. */
export function useStartDeletion(): () => void {
  const startDeletion = use(StartDeletionContext);
  if (!startDeletion) {
    throw new Error('useStartDeletion requires a DeletionGate');
  }
  return startDeletion;
}
