import IconCheck from '@tabler/icons-react-native/IconCheck';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../theme';
import { Icon } from './Icon';

interface CheckMarkProps {
  isChecked: boolean;
  variant?: 'primary' | 'gold';
}

/** The box of a checkbox; the Touchable around it carries the role and state. */
export function CheckMark({
  isChecked,
  variant = 'primary',
}: CheckMarkProps): ReactNode {
  const isGold = variant === 'gold';
  const fill = isGold ? colors.gold : colors.primary;
  const outline = isGold ? colors.gold : colors.controlOutline;
  return (
    <View
      style={[
        styles.box,
        isChecked
          ? { backgroundColor: fill, borderColor: fill }
          : { borderColor: outline },
      ]}
    >
      {isChecked && (
        <Icon
          icon={IconCheck}
          size={18}
          color={isGold ? colors.onGold : colors.white}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: 9,
  },
});
