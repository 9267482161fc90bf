import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { colors, radii, shadows, sizes } from '../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Row } from './Stack';

interface ToastContent {
  message: string;
  action?: { label: string; onPress: () => void };
}

/** An open Sheet covers the toast, so a sheet shows its own messages. */
export function showToast(content: ToastContent): void {
  Toast.show({ type: 'message', props: content });
}

function renderToast({
  props: { message, action },
  isVisible,
  hide,
}: ToastConfigParams<ToastContent>): ReactNode {
  return (
    isVisible && (
      <Row role="alert" aria-live="polite" style={styles.toast}>
        <AppText weight="medium" color={colors.white} style={styles.message}>
          {message}
        </AppText>
        {action && (
          <Button
            label={action.label}
            variant="gold"
            isCompact
            onPress={() => {
              hide();
              action.onPress();
            }}
          />
        )}
      </Row>
    )
  );
}

export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      type="message"
      config={{ message: renderToast }}
      position="bottom"
      bottomOffset={insets.bottom + sizes.tabBarClearance}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    width: '90%',
    minHeight: sizes.button,
    paddingLeft: 16,
    paddingRight: 8,
    paddingVertical: 8,
    borderRadius: radii.card,
    backgroundColor: colors.night,
    boxShadow: shadows.floating,
  },
  message: { flex: 1 },
});
