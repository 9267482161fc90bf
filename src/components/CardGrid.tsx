import { useState, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { FadeInView } from './FadeInView';
import { LongestWordMeasure } from './LongestWordMeasure';
import { Row } from './Stack';

interface CardGridProps {
  cells: readonly { title: string; card: ReactNode }[];
  titleVariant: ComponentProps<typeof LongestWordMeasure>['variant'];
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
      <LongestWordMeasure
        texts={cells.map(({ title }) => title)}
        variant={titleVariant}
        onMeasure={setLongestWordWidth}
      />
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
  cell: { flexGrow: 1, flexBasis: '40%' },
});
