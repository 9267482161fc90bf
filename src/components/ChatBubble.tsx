import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, radii } from '../theme';
import { AppText } from './AppText';
import { Card } from './Card';

export function UserBubble({ text }: { text: string }): ReactNode {
  return (
    <View style={styles.user}>
      <AppText weight="medium" color={colors.white}>
        {text}
      </AppText>
    </View>
  );
}

export function AppBubble({ style, ...viewProps }: ViewProps): ReactNode {
  return <Card {...viewProps} style={[styles.app, style]} />;
}

const styles = StyleSheet.create({
  user: {
    alignSelf: 'flex-end',
    maxWidth: '82%',
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radii.card,
    borderBottomRightRadius: 4,
    backgroundColor: colors.primary,
  },
  app: {
    alignSelf: 'flex-start',
    maxWidth: '88%',
    gap: 4,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderBottomLeftRadius: 4,
  },
});
