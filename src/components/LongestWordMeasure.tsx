import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from './AppText';

interface LongestWordMeasureProps {
  texts: readonly string[];
  variant: ComponentProps<typeof AppText>['variant'];
  /** Receives the width of the longest word of `texts` in semibold. */
  onMeasure: (width: number) => void;
}

/** Invisible. Yoga has no min-content width, so this text measures it. */
export function LongestWordMeasure({
  texts,
  variant,
  onMeasure,
}: LongestWordMeasureProps): ReactNode {
  return (
    <AppText
      aria-hidden
      variant={variant}
      weight="semiBold"
      onLayout={event => onMeasure(event.nativeEvent.layout.width)}
      style={styles.text}
    >
      {texts.flatMap(text => text.split(' ')).join('\n')}
    </AppText>
  );
}

const styles = StyleSheet.create({
  text: {
    position: 'absolute',
    top: 0,
    height: 1,
    overflow: 'hidden',
    opacity: 0,
    pointerEvents: 'none',
  },
});
