import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, tones, type Tone } from '../theme';
import { Icon, type IconGlyph } from './Icon';

interface IconTileProps {
  icon: IconGlyph;
  tone?: Tone;
  size?: number;
}

export function IconTile({
  icon,
  tone = tones.primary,
  size = 40,
}: IconTileProps): ReactNode {
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, backgroundColor: tone.fill },
      ]}
    >
      <Icon icon={icon} size={size / 2} color={tone.text} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
  },
});
