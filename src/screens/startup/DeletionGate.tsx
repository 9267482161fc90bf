import { useCallback, useState, type ReactNode } from 'react';
import { useIsDeletionPendingQuery } from '../../store/slices/settingsSlice';
import { StartDeletionContext } from '../settings/useStartDeletion';
import { DeletionProgress } from './DeletionProgress';
import { LaunchScreen } from './LaunchScreen';

interface DeletionGateProps {
  onDeleted: () => void;
  children: ReactNode;
}

/**
 * Unmounts `children` for a deletion, which stops their audio and voice input,
 * and withholds them at launch while an earlier deletion is unfinished.
 */
export function DeletionGate({
  onDeleted,
  children,
}: DeletionGateProps): ReactNode {
  const { data: isPending, isLoading } = useIsDeletionPendingQuery();
  const [isRequested, setIsRequested] = useState(false);
  const startDeletion = useCallback(() => setIsRequested(true), []);

  if (isLoading) {
    return <LaunchScreen />;
  }
  if (isPending || isRequested) {
    return <DeletionProgress onDeleted={onDeleted} />;
  }
  return (
    <StartDeletionContext value={startDeletion}>
      {children}
    </StartDeletionContext>
  );
}
