import IconLeaf from '@tabler/icons-react-native/IconLeaf';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, useWindowDimensions } from 'react-native';
import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import { LongestWordMeasure } from '../../components/LongestWordMeasure';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Column, Row } from '../../components/Stack';
import { StateCard } from '../../components/StateCard';
import { LIBRARY_ITEMS } from '../../content/library';
import {
  filterBySymptoms,
  sortSafeFirst,
} from '../../domain/practice/recommendations';
import {
  ASANA_IDS,
  NIYAMA_IDS,
  PRACTICE_IDS,
  PRANAYAMA_IDS,
  YAMA_IDS,
  type PractitionerState,
} from '../../domain/practice/types';
import { clamp } from '../../domain/statistics';
import { useLanguage } from '../../hooks/useLanguage';
import { useScreenPadding } from '../../hooks/useScreenPadding';
import { usePractitionerStateQuery } from '../../store/slices/practiceSlice';
import { sizes } from '../../theme';
import { CARD_TEXT_INSET, PracticeCard } from './PracticeCard';

const TABS = ['asanas', 'pranayama', 'principles'] as const;
type Tab = (typeof TABS)[number];

const TAB_PRACTICE_IDS = {
  asanas: ASANA_IDS,
  pranayama: PRANAYAMA_IDS,
  principles: [...YAMA_IDS, ...NIYAMA_IDS],
};

const MAX_COLUMN_COUNT = 2;

export function LibraryScreen(): ReactNode {
  const { t } = useTranslation();
  const [tab, setTab] = useState<Tab>('asanas');
  const query = usePractitionerStateQuery();

  const header = (
    <Column>
      <ScreenHeader
        title={t('common.tabs.Library')}
        subtitle={t('library.subtitle', { count: PRACTICE_IDS.length })}
      />
      <SegmentedControl
        options={TABS.map(value => ({
          value,
          label: t(`library.tabs.${value}`),
        }))}
        selectedValue={tab}
        onSelect={setTab}
      />
    </Column>
  );

  return (
    <Screen header={header} isScrollable={!query.data}>
      {query.data ? (
        <PracticeGrid tab={tab} state={query.data} />
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}

function PracticeGrid({
  tab,
  state,
}: {
  tab: Tab;
  state: PractitionerState;
}): ReactNode {
  const { t } = useTranslation();
  const { gutter, bottom } = useScreenPadding();
  const { width } = useWindowDimensions();
  const language = useLanguage();
  const [longestWordWidth, setLongestWordWidth] = useState(0);
  const [isFiltered, setIsFiltered] = useState(false);

  const tabItems = TAB_PRACTICE_IDS[tab].map(id => LIBRARY_ITEMS[id]);
  const items = isFiltered
    ? filterBySymptoms(tabItems, state)
    : sortSafeFirst(tabItems, state);
  const emptyReason = state.symptoms.length === 0 ? 'noSymptoms' : 'noMatches';

  const rowWidth = width - 2 * gutter + sizes.cardGap;
  const columnCount = clamp(
    Math.floor(rowWidth / (longestWordWidth + CARD_TEXT_INSET + sizes.cardGap)),
    1,
    MAX_COLUMN_COUNT,
  );
  const cardWidth = rowWidth / columnCount - sizes.cardGap;

  return (
    <>
      <LongestWordMeasure
        texts={PRACTICE_IDS.map(id => LIBRARY_ITEMS[id].title[language])}
        variant="small"
        onMeasure={setLongestWordWidth}
      />
      <FlatList
        // A new key scrolls to the top, and FlatList cannot change `numColumns` in place.
        key={`${tab}-${columnCount}`}
        data={items}
        numColumns={columnCount}
        keyExtractor={item => item.id}
        renderItem={({ item }) => (
          <PracticeCard
            item={item}
            state={state}
            width={cardWidth}
            longestWordWidth={longestWordWidth}
          />
        )}
        columnWrapperStyle={columnCount > 1 && styles.row}
        contentContainerStyle={[
          styles.content,
          { paddingHorizontal: gutter, paddingBottom: bottom },
        ]}
        ListHeaderComponent={
          <Row justify="space-between" gap={4} isWrapping>
            <Chip
              role="checkbox"
              label={t('library.forMySymptoms')}
              isSelected={isFiltered}
              onPress={() => setIsFiltered(!isFiltered)}
            />
            <AppText variant="caption" aria-live="polite">
              {t('library.practiceCount', { count: items.length })}
            </AppText>
          </Row>
        }
        ListEmptyComponent={
          <StateCard
            icon={IconLeaf}
            title={t(`library.${emptyReason}.title`)}
            message={t(`library.${emptyReason}.message`)}
            action={{
              label: t('library.showAll'),
              onPress: () => setIsFiltered(false),
            }}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: sizes.cardGap, paddingTop: 2 },
  row: { gap: sizes.cardGap },
});
