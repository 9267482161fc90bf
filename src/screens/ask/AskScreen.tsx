import IconTrash from '@tabler/icons-react-native/IconTrash';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { IconButton } from '../../components/IconButton';
import { QueryFallback } from '../../components/QueryFallback';
import { SaveError } from '../../components/SaveError';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { ChatItem } from '../../services/ask/loadChatPage';
import {
  useAskQuestionMutation,
  useChatHistoryInfiniteQuery,
  useClearChatMutation,
} from '../../store/slices/askSlice';
import { useProfileQuery } from '../../store/slices/profileSlice';
import { AskIntro } from './AskIntro';
import { ChatList } from './ChatList';
import { Composer } from './Composer';

/** Stored ids start at 1. */
const UNSAVED_ITEM_ID = 0;

export function AskScreen(): ReactNode {
  const { t } = useTranslation();
  const lifeStage = useProfileQuery().data?.lifeStage ?? 'menstruating';
  const history = useChatHistoryInfiniteQuery();
  const [askQuestion, asking] = useAskQuestionMutation();
  const [clearChat, clearing] = useClearChatMutation();
  const [isClearSheetOpen, setIsClearSheetOpen] = useState(false);

  const storedItems = history.data?.pages.flatMap(page => page.items) ?? [];
  const items: ChatItem[] =
    asking.data?.status === 'unsaved'
      ? [
          {
            ...asking.data.exchange,
            id: UNSAVED_ITEM_ID,
            linkedPracticeId: null,
            contraindications: [],
            notice: null,
          },
          ...storedItems,
        ]
      : storedItems;

  const submitQuestion = useCallback(
    async (text: string): Promise<boolean> => {
      const { data } = await askQuestion({ text, lifeStage });
      const isAnswered = data !== undefined && data.status !== 'tooLong';
      if (isAnswered) {
        // The keyboard would cover most of the reply on a small phone.
        Keyboard.dismiss();
      }
      return isAnswered;
    },
    [askQuestion, lifeStage],
  );

  async function confirmClear(): Promise<void> {
    const { error } = await clearChat();
    if (!error) {
      asking.reset();
      setIsClearSheetOpen(false);
    }
  }

  return (
    <Screen
      isScrollable={!history.data && items.length === 0}
      header={
        <ScreenHeader title={t('ask.title')} subtitle={t('ask.subtitle')}>
          {items.length > 0 && (
            <IconButton
              icon={IconTrash}
              label={t('ask.clear.action')}
              onPress={() => setIsClearSheetOpen(true)}
            />
          )}
        </ScreenHeader>
      }
      footer={
        <>
          <SaveError error={asking.error} />
          <Composer isBusy={asking.isLoading} onAsk={submitQuestion} />
        </>
      }
    >
      {items.length > 0 ? (
        <ChatList
          items={items}
          onAsk={submitQuestion}
          onEndReached={() => history.hasNextPage && history.fetchNextPage()}
        />
      ) : history.data ? (
        <AskIntro lifeStage={lifeStage} onAsk={submitQuestion} />
      ) : (
        <QueryFallback query={history} />
      )}
      {isClearSheetOpen && (
        <ConfirmSheet
          title={t('ask.clear.title')}
          message={t('ask.clear.message')}
          confirmLabel={t('ask.clear.confirm')}
          isDestructive
          mutation={clearing}
          onConfirm={confirmClear}
          onClose={() => setIsClearSheetOpen(false)}
        />
      )}
    </Screen>
  );
}
