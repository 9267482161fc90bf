import IconCheck from '@tabler/icons-react-native/IconCheck';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radii } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  role?: 'button' | 'checkbox' | 'radio';
  isSelected?: boolean;
}

export function Chip({
  label,
  onPress,
  role = 'button',
  isSelected = false,
}: ChipProps): ReactNode {
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {isSelected && <Icon icon={IconCheck} size={16} color={colors.white} />}
      <AppText weight="medium" color={isSelected ? colors.white : colors.text}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    maxWidth: '100%',
    gap: 6,
    paddingHorizontal: 16,
    paddingVertical: 6,
    borderWidth: 1,
    borderColor: colors.parchmentBorder,
    borderRadius: radii.hero,
    backgroundColor: colors.page,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
});
