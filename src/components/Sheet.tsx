import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, useEffect, type ReactNode } from 'react';
import {
  BackHandler,
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
} from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useScreenPadding } from '../hooks/useScreenPadding';
import { colors } from '../theme';
import { Coverable, SheetCoverContext } from './Coverable';
import { SheetPanel } from './SheetPanel';
import { Column } from './Stack';

interface SheetProps {
  title: string;
  /** Called by the close button, the scrim, a downward drag and Android's back button. */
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
  const { gutter, top } = useScreenPadding();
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
          {/* On Android a Modal lies outside the app's gesture root. */}
          <GestureHandlerRootView>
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
              <SheetPanel title={title} onClose={onClose}>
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
              </SheetPanel>
            </KeyboardAvoidingView>
          </GestureHandlerRootView>
        </Coverable>
      </BottomTabBarHeightContext>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  dismissArea: { flex: 1 },
  content: { gap: 14, paddingBottom: 12 },
});
