import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radii } from '../theme';
import { AppText } from './AppText';
import { Row } from './Stack';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  options: readonly { value: Value; label: string }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  options,
  selectedValue,
  onSelect,
}: SegmentedControlProps<Value>): ReactNode {
  return (
    <Row role="tablist" gap={6} align="stretch" isWrapping>
      {options.map(({ value, label }) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onSelect(value)}
            style={[
              styles.segment,
              label.includes(' ') && styles.wrapping,
              isSelected && styles.selected,
            ]}
          >
            <AppText
              weight="semiBold"
              align="center"
              color={isSelected ? colors.white : colors.text}
            >
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: 6,
    paddingVertical: 4,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    borderRadius: radii.button,
    backgroundColor: colors.card,
  },
  // A label of several words breaks into two lines before the row does.
  wrapping: { flexBasis: 104, flexGrow: 2 },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
});
