import IconChevronRight from '@tabler/icons-react-native/IconChevronRight';
import type { ReactNode } from 'react';
import { colors, type Tone } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconGlyph } from './Icon';
import { IconTile } from './IconTile';
import { Column, Row } from './Stack';

interface ListRowProps {
  icon: IconGlyph;
  tone?: Tone;
  title: string;
  subtitle?: string;
  hasChevron?: boolean;
  /** Shown after the text. */
  children?: ReactNode;
}

/** An icon tile with a title; a Card or Touchable around it makes it a control. */
export function ListRow({
  icon,
  tone,
  title,
  subtitle,
  hasChevron = false,
  children,
}: ListRowProps): ReactNode {
  return (
    <Row>
      <IconTile icon={icon} tone={tone} />
      <Column gap={0} isFlexible>
        <AppText variant="cardTitle">{title}</AppText>
        {subtitle !== undefined && (
          <AppText variant="small">{subtitle}</AppText>
        )}
      </Column>
      {children}
      {hasChevron && <Icon icon={IconChevronRight} color={colors.hint} />}
    </Row>
  );
}
