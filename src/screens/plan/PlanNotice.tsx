import type { ReactNode } from 'react';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon, type IconGlyph } from '../../components/Icon';
import { Column, Row } from '../../components/Stack';
import type { Tone } from '../../theme';

interface PlanNoticeProps {
  icon: IconGlyph;
  tone: Tone;
  title: string;
  message: string;
  /** The notice's actions. */
  children?: ReactNode;
}

export function PlanNotice({
  icon,
  tone,
  title,
  message,
  children,
}: PlanNoticeProps): ReactNode {
  return (
    <Card tone={tone}>
      <Row align="flex-start">
        <Icon icon={icon} size={24} color={tone.text} />
        <Column gap={2} isFlexible>
          <AppText role="heading" variant="cardTitle">
            {title}
          </AppText>
          <AppText variant="small">{message}</AppText>
        </Column>
      </Row>
      {children}
    </Card>
  );
}
