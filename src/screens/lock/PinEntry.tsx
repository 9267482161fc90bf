import IconChevronLeft from '@tabler/icons-react-native/IconChevronLeft';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ScrollView,
  StatusBar,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { AppText } from '../../components/AppText';
import { Gradient } from '../../components/Gradient';
import { IconButton } from '../../components/IconButton';
import { Lotus } from '../../components/Lotus';
import { Column } from '../../components/Stack';
import { PIN_LENGTH } from '../../domain/privacy/pinDelay';
import { useScreenPadding } from '../../hooks/useScreenPadding';
import { colors } from '../../theme';
import { Keypad } from './Keypad';
import { PinDots } from './PinDots';

const BACKGROUND = [colors.night, colors.primary];
const SHORT_SCREEN_HEIGHT = 720;

export interface PinEntryProps {
  title: string;
  message: string;
  /** Replaces `message`. */
  error?: string;
  /** The keypad is disabled while it is above 0. */
  delaySeconds?: number;
  /** Resolves to false when the PIN is refused. */
  onSubmit: (pin: string) => Promise<boolean> | boolean;
  onBack?: () => void;
  footer?: ReactNode;
}

function formatCountdown(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** A full screen that collects one PIN and submits it with its last digit. */
export function PinEntry({
  title,
  message,
  error,
  delaySeconds = 0,
  onSubmit,
  onBack,
  footer,
}: PinEntryProps): ReactNode {
  const { t } = useTranslation();
  const { gutter, top, bottom } = useScreenPadding();
  const isShort = useWindowDimensions().height < SHORT_SCREEN_HEIGHT;
  const [digits, setDigits] = useState('');
  const [refusalCount, setRefusalCount] = useState(0);

  async function appendDigit(digit: string): Promise<void> {
    const pin = digits + digit;
    if (pin.length <= PIN_LENGTH) {
      setDigits(pin);
    }
    if (pin.length === PIN_LENGTH) {
      if (!(await onSubmit(pin))) {
        setRefusalCount(count => count + 1);
      }
      setDigits('');
    }
  }

  return (
    <View style={styles.screen}>
      <StatusBar barStyle="light-content" />
      <Gradient stops={BACKGROUND} direction="vertical" />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={{ marginTop: top }}
        contentContainerStyle={[
          styles.content,
          { paddingHorizontal: gutter, paddingBottom: bottom },
        ]}
      >
        <Column gap={isShort ? 2 : 8} align="center">
          <Lotus size={isShort ? 48 : 76} />
          <AppText
            role="heading"
            variant={isShort ? 'title' : 'page'}
            color={colors.white}
            align="center"
          >
            {title}
          </AppText>
          <AppText
            role={error === undefined ? undefined : 'alert'}
            aria-live="polite"
            color={error === undefined ? colors.onGreen : colors.goldOnGreen}
            align="center"
            style={styles.message}
          >
            {error ?? message}
          </AppText>
          <View style={styles.indicator}>
            {delaySeconds > 0 ? (
              <AppText role="timer" variant="page" color={colors.white}>
                {formatCountdown(delaySeconds)}
              </AppText>
            ) : (
              <PinDots digitCount={digits.length} refusalCount={refusalCount} />
            )}
          </View>
        </Column>
        <Column gap={isShort ? 4 : 20} align="center">
          <Keypad
            keySize={isShort ? 60 : 76}
            isDisabled={delaySeconds > 0}
            onDigit={appendDigit}
            onBackspace={() => setDigits(digits.slice(0, -1))}
          />
          {footer}
        </Column>
      </ScrollView>
      {onBack && (
        <View style={[styles.back, { top, left: gutter }]}>
          <IconButton
            icon={IconChevronLeft}
            label={t('common.back')}
            variant="onGreen"
            onPress={onBack}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.night },
  content: { flexGrow: 1, justifyContent: 'space-evenly', gap: 8 },
  // Two lines, so that the keys stay under her thumb when the text changes.
  message: { minHeight: 44, maxWidth: 288 },
  indicator: { minHeight: 34, justifyContent: 'center' },
  back: { position: 'absolute' },
});
