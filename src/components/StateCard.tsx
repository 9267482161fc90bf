import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, shadows, tones } from '../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconGlyph } from './Icon';
import { Column } from './Stack';

interface StateCardProps {
  icon: IconGlyph;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void };
}

/** An empty, denied or error state. */
export function StateCard({
  icon,
  title,
  message,
  action,
}: StateCardProps): ReactNode {
  return (
    <Column gap={8} align="center" style={styles.card}>
      <View style={styles.medallion}>
        <Icon icon={icon} size={38} strokeWidth={1.6} />
      </View>
      <AppText role="heading" variant="section" align="center">
        {title}
      </AppText>
      <AppText align="center">{message}</AppText>
      {action && (
        <Button
          label={action.label}
          onPress={action.onPress}
          style={styles.action}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: 20,
    paddingVertical: 24,
    borderRadius: radii.hero,
    backgroundColor: tones.primary.fill,
  },
  medallion: {
    width: 84,
    height: 84,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: 8,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  action: { alignSelf: 'stretch', marginTop: 10 },
});
