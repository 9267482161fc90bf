import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { motion, sizes } from '../theme';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a 44-point target that dips while pressed. */
export function Touchable({
  role = 'button',
  style,
  ...pressableProps
}: TouchableProps): ReactNode {
  return (
    <Pressable
      {...pressableProps}
      role={role}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget },
  pressed: { opacity: 0.9, transform: [{ scale: motion.pressedScale }] },
});
