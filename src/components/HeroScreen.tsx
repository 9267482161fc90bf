import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useScreenPadding } from '../hooks/useScreenPadding';
import { colors, radii } from '../theme';
import { HeroPanel } from './HeroPanel';
import { LightStatusBar } from './LightStatusBar';
import { Column } from './Stack';

const CARD_OVERLAP = 48;

interface HeroScreenProps {
  hero: ReactNode;
  /** The first child, a card, overlaps the hero. */
  children: ReactNode;
}

/** A screen that opens with a full-width green panel. */
export function HeroScreen({ hero, children }: HeroScreenProps): ReactNode {
  const { gutter, top, bottom } = useScreenPadding();
  const { top: statusBarHeight } = useSafeAreaInsets();
  return (
    <View style={styles.screen}>
      <LightStatusBar />
      <View style={[styles.statusBar, { height: statusBarHeight }]} />
      <ScrollView
        contentContainerStyle={[styles.content, { paddingBottom: bottom }]}
      >
        <HeroPanel
          style={[
            styles.hero,
            { paddingHorizontal: gutter, paddingTop: top - statusBarHeight },
          ]}
        >
          {hero}
        </HeroPanel>
        <Column style={[styles.body, { paddingHorizontal: gutter }]}>
          {children}
        </Column>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  statusBar: { backgroundColor: colors.primary },
  content: { flexGrow: 1 },
  hero: {
    gap: 16,
    paddingBottom: CARD_OVERLAP + 22,
    borderRadius: radii.sheet,
    borderTopLeftRadius: 0,
    borderTopRightRadius: 0,
  },
  body: { flexGrow: 1, marginTop: -CARD_OVERLAP },
});
