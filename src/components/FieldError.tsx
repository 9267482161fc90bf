import type { ReactNode } from 'react';
import { colors } from '../theme';
import { AppText } from './AppText';

/** The message under a control; screen readers announce it. */
export function FieldError({ message }: { message: string }): ReactNode {
  return (
    <AppText
      role="alert"
      aria-live="polite"
      variant="small"
      color={colors.danger}
    >
      {message}
    </AppText>
  );
}
