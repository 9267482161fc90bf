import IconInfoCircle from '@tabler/icons-react-native/IconInfoCircle';
import type { ReactNode } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import { colors, radii, type Tone } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconGlyph } from './Icon';
import { Row } from './Stack';

interface InfoNoteProps {
  text: string;
  icon?: IconGlyph;
  tone?: Tone;
  role?: ViewProps['role'];
}

export function InfoNote({
  text,
  icon = IconInfoCircle,
  tone,
  role,
}: InfoNoteProps): ReactNode {
  return (
    <Row
      role={role}
      align="flex-start"
      style={[styles.note, tone && { backgroundColor: tone.fill }]}
    >
      <Icon icon={icon} color={tone?.text} />
      <AppText variant="small" color={tone?.text}>
        {text}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  note: {
    padding: 14,
    borderRadius: radii.button,
    backgroundColor: colors.primaryTint5,
  },
});
