import type { ReactNode } from 'react';
import { AppText } from '../../components/AppText';
import { Column } from '../../components/Stack';
import { colors } from '../../theme';

interface HeroTextProps {
  eyebrow: string | null;
  title: string;
  message: string | null;
}

export function HeroText({
  eyebrow,
  title,
  message,
}: HeroTextProps): ReactNode {
  return (
    <Column gap={4}>
      {eyebrow !== null && (
        <AppText weight="semiBold" color={colors.goldOnGreen}>
          {eyebrow}
        </AppText>
      )}
      <AppText role="heading" variant="page" color={colors.white}>
        {title}
      </AppText>
      {message !== null && <AppText color={colors.onGreen}>{message}</AppText>}
    </Column>
  );
}
