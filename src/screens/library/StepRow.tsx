import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { colors, radii } from '../../theme';

interface StepRowProps {
  number: number;
  text: string;
  isCurrent: boolean;
  onPress: () => void;
}

export function StepRow({
  number,
  text,
  isCurrent,
  onPress,
}: StepRowProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Touchable
      role="radio"
      aria-checked={isCurrent}
      aria-label={t('library.practice.stepLabel', { number, text })}
      accessibilityHint={t('library.practice.stepHint')}
      onPress={onPress}
      style={[styles.row, isCurrent && styles.currentRow]}
    >
      <View style={[styles.badge, isCurrent && styles.currentBadge]}>
        <AppText
          variant="small"
          weight="semiBold"
          color={isCurrent ? colors.white : colors.secondary}
        >
          {number}
        </AppText>
      </View>
      <AppText
        color={isCurrent ? colors.text : colors.body}
        style={styles.text}
      >
        {text}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 12,
    padding: 10,
    borderWidth: 1,
    borderColor: colors.transparent,
    borderRadius: radii.button,
  },
  currentRow: {
    borderColor: colors.primaryTint20,
    backgroundColor: colors.primaryTint10,
  },
  badge: {
    minWidth: 28,
    minHeight: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 9,
    backgroundColor: colors.field,
  },
  currentBadge: { backgroundColor: colors.primary },
  text: { marginTop: 3 },
});
