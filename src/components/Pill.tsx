import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { radii, tones, type Tone } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconGlyph } from './Icon';

interface PillProps extends ViewProps {
  label: string;
  tone?: Tone;
  icon?: IconGlyph;
}

export function Pill({
  label,
  tone = tones.primary,
  icon,
  style,
  ...viewProps
}: PillProps): ReactNode {
  return (
    <View
      {...viewProps}
      style={[styles.pill, { backgroundColor: tone.fill }, style]}
    >
      {icon && <Icon icon={icon} size={15} color={tone.text} />}
      <AppText variant="caption" weight="semiBold" color={tone.text}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: 5,
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: radii.button,
  },
});
