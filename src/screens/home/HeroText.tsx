import type { ReactNode } from 'react';
import { AppText } from '../../components/AppText';
import { Column } from '../../components/Stack';
import { colors } from '../../theme';

interface HeroTextProps {
  title: string;
  message: string;
}

export function HeroText({ title, message }: HeroTextProps): ReactNode {
  return (
    <Column gap={4}>
      <AppText role="heading" variant="page" color={colors.white}>
        {title}
      </AppText>
      <AppText color={colors.onGreen}>{message}</AppText>
    </Column>
  );
}
