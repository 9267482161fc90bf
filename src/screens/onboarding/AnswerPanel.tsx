import { useEffect, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Column } from '../../components/Stack';
import { useScreenPadding } from '../../hooks/useScreenPadding';
import { colors, radii, sizes } from '../../theme';

/** Just over Android's double-tap timeout of 300 ms. */
const INPUT_DELAY_MS = 350;

interface AnswerPanelProps {
  children: ReactNode;
  /** Stays visible while a long list of options scrolls. */
  footer?: ReactNode;
}

/** Ignores touches at first, so that a double tap cannot answer two questions. */
export function AnswerPanel({ children, footer }: AnswerPanelProps): ReactNode {
  const { gutter, bottom } = useScreenPadding();
  const [isEnabled, setIsEnabled] = useState(false);
  useEffect(() => {
    const timeout = setTimeout(() => setIsEnabled(true), INPUT_DELAY_MS);
    return () => clearTimeout(timeout);
  }, []);

  return (
    <View
      aria-disabled={!isEnabled}
      style={[
        styles.panel,
        !isEnabled && styles.disabled,
        { paddingBottom: bottom },
      ]}
    >
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingHorizontal: gutter }]}
      >
        {children}
      </ScrollView>
      {footer ? (
        <Column style={{ paddingHorizontal: gutter }}>{footer}</Column>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexShrink: 1,
    gap: sizes.cardGap,
    paddingTop: 18,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  disabled: { pointerEvents: 'none' },
  content: { gap: sizes.cardGap },
});
