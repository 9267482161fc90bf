import { useEffect, useRef, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
  type ScrollViewProps,
} from 'react-native';
import { useScreenPadding } from '../hooks/useScreenPadding';
import { colors, sizes } from '../theme';
import { Gradient } from './Gradient';

interface ScreenProps {
  /** Stays above the scrolling content. */
  header: ReactNode;
  children: ReactNode;
  /** Stays below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  gradient?: readonly string[];
  /** False when `children` is a list that scrolls and pads itself. */
  isScrollable?: boolean;
  /** A change returns the content to its top. */
  scrollResetKey?: string;
  refreshControl?: ScrollViewProps['refreshControl'];
}

export function Screen({
  header,
  children,
  footer,
  gradient,
  isScrollable = true,
  scrollResetKey,
  refreshControl,
}: ScreenProps): ReactNode {
  const { gutter, top, bottom } = useScreenPadding();
  const scrollView = useRef<ScrollView>(null);
  useEffect(() => {
    scrollView.current?.scrollTo({ y: 0, animated: false });
  }, [scrollResetKey]);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      {gradient && <Gradient stops={gradient} direction="vertical" />}
      <View
        style={[styles.header, { paddingHorizontal: gutter, paddingTop: top }]}
      >
        {header}
      </View>
      {isScrollable ? (
        <ScrollView
          ref={scrollView}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          contentContainerStyle={[
            styles.content,
            {
              paddingHorizontal: gutter,
              paddingBottom: footer ? sizes.cardGap : bottom,
            },
          ]}
        >
          {children}
        </ScrollView>
      ) : (
        children
      )}
      {footer ? (
        <View
          style={[
            styles.footer,
            { paddingHorizontal: gutter, paddingBottom: bottom },
          ]}
        >
          {footer}
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  header: { paddingBottom: 10 },
  content: { flexGrow: 1, gap: sizes.cardGap, paddingTop: 4 },
  footer: { gap: 8, paddingTop: 8 },
});
