import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import IconX from '@tabler/icons-react-native/IconX';
import { use, useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  BackHandler,
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useScreenPadding } from '../hooks/useScreenPadding';
import { colors, radii } from '../theme';
import { AppText } from './AppText';
import { Coverable, SheetCoverContext } from './Coverable';
import { FadeInView } from './FadeInView';
import { IconButton } from './IconButton';
import { Column, Row } from './Stack';

interface SheetProps {
  title: string;
  /** Called by the close button, the scrim and Android's back button. */
  onClose: () => void;
  children: ReactNode;
  /** Pinned below the scrolling content and above the keyboard. */
  footer?: ReactNode;
}

/** A bottom sheet, open for as long as it is mounted. */
export function Sheet({
  title,
  onClose,
  children,
  footer,
}: SheetProps): ReactNode {
  const { t } = useTranslation();
  const { gutter, top } = useScreenPadding();
  const insets = useSafeAreaInsets();
  const padding = { paddingHorizontal: gutter };
  const { cover, registerSheet } = use(SheetCoverContext) ?? {};
  useEffect(() => registerSheet?.(), [registerSheet]);

  return (
    <Modal
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={cover ? () => BackHandler.exitApp() : onClose}
    >
      {/* A sheet covers the tab bar, so its content needs no clearance for it. */}
      <BottomTabBarHeightContext value={undefined}>
        <Coverable cover={cover}>
          <KeyboardAvoidingView
            behavior="padding"
            style={[styles.scrim, { paddingTop: top }]}
          >
            <Pressable
              aria-hidden
              tabIndex={-1}
              onPress={onClose}
              style={styles.dismissArea}
            />
            <FadeInView
              style={[styles.sheet, { paddingBottom: insets.bottom + 16 }]}
            >
              <View style={styles.handle} />
              <Row justify="space-between" style={padding}>
                <AppText role="heading" variant="title">
                  {title}
                </AppText>
                <IconButton
                  icon={IconX}
                  label={t('common.close')}
                  variant="plain"
                  onPress={onClose}
                />
              </Row>
              <ScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={[styles.content, padding]}
              >
                {children}
              </ScrollView>
              {footer ? (
                <Column gap={8} style={padding}>
                  {footer}
                </Column>
              ) : null}
            </FadeInView>
          </KeyboardAvoidingView>
        </Coverable>
      </BottomTabBarHeightContext>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  dismissArea: { flex: 1 },
  sheet: {
    flexShrink: 1,
    gap: 6,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: 10,
    borderRadius: radii.pill,
    backgroundColor: colors.primaryTint20,
  },
  content: { gap: 14, paddingBottom: 12 },
});
