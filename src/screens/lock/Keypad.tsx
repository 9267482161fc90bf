import IconBackspace from '@tabler/icons-react-native/IconBackspace';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Stack';
import { Touchable } from '../../components/Touchable';
import { useLanguage } from '../../hooks/useLanguage';
import { colors, radii } from '../../theme';

const DIGIT_ROWS = [
  [1, 2, 3],
  [4, 5, 6],
  [7, 8, 9],
];
const DEVANAGARI_DIGITS = '०१२३४५६७८९';
const COLUMN_GAP = 24;

interface KeypadProps {
  keySize: number;
  isDisabled: boolean;
  onDigit: (digit: string) => void;
  onBackspace: () => void;
}

/** In Hindi each key also shows its Devanagari digit. */
export function Keypad({
  keySize,
  isDisabled,
  onDigit,
  onBackspace,
}: KeypadProps): ReactNode {
  const { t } = useTranslation();
  const isHindi = useLanguage() === 'hi';
  const size = { minWidth: keySize, minHeight: keySize };
  const color = isDisabled ? colors.mint : colors.white;

  function renderDigit(digit: number): ReactNode {
    return (
      <Touchable
        key={digit}
        aria-label={String(digit)}
        disabled={isDisabled}
        onPress={() => onDigit(String(digit))}
        style={[
          styles.key,
          styles.outlined,
          size,
          !isDisabled && styles.filled,
        ]}
      >
        <AppText
          weight="medium"
          color={color}
          maxFontSizeMultiplier={1.3}
          style={styles.digit}
        >
          {digit}
        </AppText>
        {isHindi && (
          <Text maxFontSizeMultiplier={1.3} style={styles.devanagariDigit}>
            {DEVANAGARI_DIGITS[digit]}
          </Text>
        )}
      </Touchable>
    );
  }

  return (
    <Column gap={keySize / 5}>
      {DIGIT_ROWS.map(digits => (
        <Row key={digits[0]} gap={COLUMN_GAP}>
          {digits.map(renderDigit)}
        </Row>
      ))}
      <Row gap={COLUMN_GAP}>
        <View style={size} />
        {renderDigit(0)}
        <Touchable
          aria-label={t('settings.pin.backspace')}
          disabled={isDisabled}
          onPress={onBackspace}
          style={[styles.key, size]}
        >
          <Icon
            icon={IconBackspace}
            size={28}
            color={color}
            strokeWidth={1.6}
          />
        </Touchable>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  key: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  outlined: { borderWidth: 1, borderColor: colors.glass },
  filled: { backgroundColor: colors.glass },
  digit: { fontSize: 26, lineHeight: 32 },
  // The system font, because Poppins draws these digits in their Latin shapes.
  devanagariDigit: { fontSize: 14, lineHeight: 18, color: colors.onGreen },
});
