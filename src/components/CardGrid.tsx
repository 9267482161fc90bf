import { useState, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from './AppText';
import { FadeInView } from './FadeInView';
import { Row } from './Stack';

interface CardGridProps {
  cells: readonly { title: string; card: ReactNode }[];
  titleVariant: ComponentProps<typeof AppText>['variant'];
  /** The width of a card that its title cannot use. */
  titleInset: number;
  gap?: number;
}

/** Two columns, or one when a word of a title would break in half the width. */
export function CardGrid({
  cells,
  titleVariant,
  titleInset,
  gap,
}: CardGridProps): ReactNode {
  const [longestWordWidth, setLongestWordWidth] = useState(0);
  return (
    <Row gap={gap} align="stretch" isWrapping>
      {/* Yoga has no min-content width, so this invisible text measures it. */}
      <AppText
        aria-hidden
        variant={titleVariant}
        weight="semiBold"
        onLayout={event => setLongestWordWidth(event.nativeEvent.layout.width)}
        style={styles.measuredText}
      >
        {cells.flatMap(({ title }) => title.split(' ')).join('\n')}
      </AppText>
      {cells.map(({ title, card }, index) => (
        <FadeInView
          key={title}
          index={index}
          style={[styles.cell, { minWidth: longestWordWidth + titleInset }]}
        >
          {card}
        </FadeInView>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  measuredText: { position: 'absolute', opacity: 0, pointerEvents: 'none' },
  cell: { flexGrow: 1, flexBasis: '40%' },
});
