import type { ReactNode } from 'react';

export function CycleScreen(): ReactNode {
  return null;
}
