import type { ReactNode } from 'react';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import type { IconGlyph } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import type { Tone } from '../../theme';

interface PromptCardProps {
  icon: IconGlyph;
  tone?: Tone;
  title: string;
  message: string;
  /** Shown below the message. */
  children?: ReactNode;
}

export function PromptCard({
  icon,
  tone,
  title,
  message,
  children,
}: PromptCardProps): ReactNode {
  return (
    <Card>
      <ListRow icon={icon} tone={tone} title={title} />
      <AppText>{message}</AppText>
      {children}
    </Card>
  );
}
