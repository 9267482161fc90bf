import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

interface GradientProps {
  stops: readonly string[];
  direction?: 'diagonal' | 'vertical';
}

/** Fills its parent, behind the parent's other children. */
export function Gradient({
  stops,
  direction = 'diagonal',
}: GradientProps): ReactNode {
  const id = useId();
  return (
    <View aria-hidden style={styles.fill}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 1 1"
        preserveAspectRatio="none"
      >
        <Defs>
          <LinearGradient
            id={id}
            x1="0"
            y1="0"
            x2={direction === 'diagonal' ? '1' : '0'}
            y2="1"
          >
            {stops.map((color, index) => (
              <Stop
                key={color}
                offset={index / (stops.length - 1)}
                stopColor={color}
              />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width="1" height="1" fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
