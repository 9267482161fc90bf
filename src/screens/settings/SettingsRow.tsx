import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListRow } from '../../components/ListRow';
import { Touchable } from '../../components/Touchable';
import { colors, radii, shadows } from '../../theme';

type RowContent = Omit<ComponentProps<typeof ListRow>, 'hasChevron'>;

interface LinkRowProps extends RowContent {
  onPress: () => void;
}

export function InfoRow(content: RowContent): ReactNode {
  return (
    <View accessible style={styles.row}>
      <ListRow {...content} />
    </View>
  );
}

export function LinkRow({ onPress, ...content }: LinkRowProps): ReactNode {
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <ListRow {...content} hasChevron />
    </Touchable>
  );
}

/** The whole row is the switch, which makes a far larger target than the track. */
export function SwitchRow({
  isOn,
  onPress,
  ...content
}: LinkRowProps & { isOn: boolean }): ReactNode {
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      onPress={onPress}
      style={styles.row}
    >
      <ListRow {...content}>
        <View style={[styles.track, isOn && styles.trackOn]}>
          <View style={styles.thumb} />
        </View>
      </ListRow>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 11 },
  track: {
    width: 50,
    padding: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.controlOutline,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: {
    width: 24,
    height: 24,
    borderRadius: radii.pill,
    backgroundColor: colors.white,
    boxShadow: shadows.marker,
  },
});
