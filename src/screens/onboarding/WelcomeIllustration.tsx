import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';
import { WELCOME_IMAGE } from '../../assets/illustrations';
import { colors } from '../../theme';

const RING_RADII = [19, 25, 31];

/** Fills the height that the text leaves; the glow spreads behind the text. */
export function WelcomeIllustration(): ReactNode {
  return (
    <View aria-hidden style={styles.frame}>
      <View style={styles.glow}>
        <Svg width="100%" height="100%" viewBox="-60 -60 120 120">
          <Defs>
            <RadialGradient id="glow">
              <Stop offset="0" stopColor={colors.nightGlow} />
              <Stop offset="1" stopColor={colors.nightGlow} stopOpacity={0} />
            </RadialGradient>
          </Defs>
          <Circle r={60} fill="url(#glow)" />
          {RING_RADII.map((radius, index) => (
            <Circle
              key={radius}
              r={radius}
              fill="none"
              stroke={colors.gold}
              strokeWidth={0.18}
              strokeOpacity={0.5 - 0.15 * index}
            />
          ))}
        </Svg>
      </View>
      <Image
        source={WELCOME_IMAGE}
        resizeMode="contain"
        style={styles.figure}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, minHeight: 190, zIndex: -1, pointerEvents: 'none' },
  glow: {
    position: 'absolute',
    top: '-50%',
    left: '-50%',
    width: '200%',
    height: '200%',
  },
  figure: {
    position: 'absolute',
    top: '4%',
    left: '4%',
    width: '92%',
    height: '92%',
  },
});
