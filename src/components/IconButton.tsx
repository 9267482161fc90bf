import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes } from '../theme';
import { Icon, type IconGlyph } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconGlyph;
  label: string;
  onPress: () => void;
  variant?: 'outlined' | 'onGreen' | 'plain';
  hasBadge?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'outlined',
  hasBadge = false,
  isDisabled = false,
}: IconButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, styles[variant], isDisabled && styles.disabled]}
    >
      <Icon
        icon={icon}
        size={22}
        color={variant === 'onGreen' ? colors.white : colors.text}
      />
      {hasBadge && <View style={styles.badge} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
  },
  outlined: {
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.card,
  },
  onGreen: { backgroundColor: colors.glass },
  plain: { backgroundColor: colors.transparent },
  disabled: { opacity: 0.3 },
  badge: {
    position: 'absolute',
    top: 7,
    right: 7,
    width: 11,
    height: 11,
    borderWidth: 2,
    borderColor: colors.card,
    borderRadius: radii.pill,
    backgroundColor: colors.danger,
  },
});
