import IconNotes from '@tabler/icons-react-native/IconNotes';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionHeader } from '../../components/SectionHeader';
import { Column } from '../../components/Stack';
import { StateCard } from '../../components/StateCard';
import type { ManualEntry } from '../../domain/manual/parseManualEntry';
import type { ManualKind } from '../../domain/manual/types';
import { useScreenPadding } from '../../hooks/useScreenPadding';
import type { StackScreenProps } from '../../navigation/routes';
import { useManualReadingsQuery } from '../../store/slices/manualReadingsSlice';
import { useProfileQuery } from '../../store/slices/profileSlice';
import { KindGrid } from './KindGrid';
import { ManualEntrySheet } from './ManualEntrySheet';
import { ReadingRow } from './ReadingRow';

const PAGE_SIZE = 30;

export function ManualReadingsScreen({
  navigation,
}: StackScreenProps<'ManualReadings'>): ReactNode {
  const { t } = useTranslation();
  const { gutter, bottom } = useScreenPadding();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const [openKind, setOpenKind] = useState<ManualKind | null>(null);
  const [entries, setEntries] = useState<
    Partial<Record<ManualKind, ManualEntry>>
  >({});
  const query = useManualReadingsQuery(limit);
  const { data: profile } = useProfileQuery();

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader
          title={t('manual.title')}
          subtitle={t('manual.subtitle')}
          onBack={navigation.goBack}
        />
      }
    >
      <FlatList
        data={query.data}
        keyExtractor={({ id }) => String(id)}
        renderItem={({ item }) =>
          profile ? (
            <ReadingRow reading={item} lifeStage={profile.lifeStage} />
          ) : null
        }
        onEndReached={() =>
          query.data?.length === limit && setLimit(limit + PAGE_SIZE)
        }
        contentContainerStyle={{
          gap: 8,
          paddingHorizontal: gutter,
          paddingBottom: bottom,
        }}
        ListHeaderComponent={
          <Column>
            <SectionHeader title={t('manual.add')} />
            <KindGrid onSelect={setOpenKind} />
            <SectionHeader title={t('manual.history')} />
          </Column>
        }
        ListEmptyComponent={
          query.data ? (
            <StateCard
              icon={IconNotes}
              title={t('manual.empty.title')}
              message={t('manual.empty.message')}
            />
          ) : (
            <QueryFallback query={query} />
          )
        }
      />
      {openKind && profile && (
        <ManualEntrySheet
          entry={
            entries[openKind] ?? {
              kind: openKind,
              valueText: '',
              diastolicText: '',
            }
          }
          lifeStage={profile.lifeStage}
          onChange={entry => setEntries({ ...entries, [entry.kind]: entry })}
          onClose={() => setOpenKind(null)}
        />
      )}
    </Screen>
  );
}
