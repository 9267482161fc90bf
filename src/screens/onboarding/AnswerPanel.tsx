import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Column } from '../../components/Stack';
import { useScreenPadding } from '../../hooks/useScreenPadding';
import { colors, radii, sizes } from '../../theme';

interface AnswerPanelProps {
  children: ReactNode;
  /** Stays visible while a long list of options scrolls. */
  footer?: ReactNode;
}

export function AnswerPanel({ children, footer }: AnswerPanelProps): ReactNode {
  const { gutter, bottom } = useScreenPadding();
  return (
    <View style={[styles.panel, { paddingBottom: bottom }]}>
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
  content: { gap: sizes.cardGap },
});
