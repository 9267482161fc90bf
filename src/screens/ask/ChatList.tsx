import {
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {
  FlatList,
  StyleSheet,
  View,
  type ListRenderItemInfo,
} from 'react-native';
import { toIsoDate } from '../../domain/dates';
import { useFormats } from '../../hooks/useFormats';
import { useScreenPadding } from '../../hooks/useScreenPadding';
import { useToday } from '../../hooks/useToday';
import type { ChatItem } from '../../services/ask/loadChatPage';
import { sizes } from '../../theme';
import { ExchangeRow } from './ExchangeRow';

interface ChatListProps {
  /** Newest first. */
  items: readonly ChatItem[];
  onAsk: (question: string) => void;
  onEndReached: () => void;
}

export function ChatList({
  items,
  onAsk,
  onEndReached,
}: ChatListProps): ReactNode {
  const { gutter } = useScreenPadding();
  const { formatRelativeDate } = useFormats();
  const today = useToday();
  const listRef = useRef<FlatList<ChatItem>>(null);
  const [listHeight, setListHeight] = useState(0);
  const [newestRowHeight, setNewestRowHeight] = useState(0);
  const newestItem = items[0];

  // Shows the start of a tall answer, but always the call buttons at the end of a red flag.
  const offset =
    newestItem?.reply.kind === 'redFlag' || listHeight === 0
      ? 0
      : Math.max(0, newestRowHeight - listHeight);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset, animated: false });
  }, [offset, newestItem?.id]);

  function renderItem({
    item,
    index,
  }: ListRenderItemInfo<ChatItem>): ReactElement {
    const date = toIsoDate(item.askedAt);
    const olderItem = items[index + 1];
    const isFirstOfDay = !olderItem || toIsoDate(olderItem.askedAt) !== date;
    return (
      <View
        style={styles.row}
        onLayout={({ nativeEvent }) => {
          if (index === 0) {
            setNewestRowHeight(nativeEvent.layout.height);
          }
        }}
      >
        <ExchangeRow
          item={item}
          dateLabel={isFirstOfDay ? formatRelativeDate(date, today) : undefined}
          onAsk={onAsk}
        />
      </View>
    );
  }

  return (
    <FlatList
      ref={listRef}
      inverted
      data={items}
      keyExtractor={item => String(item.id)}
      renderItem={renderItem}
      initialNumToRender={4}
      windowSize={7}
      onEndReached={onEndReached}
      onLayout={({ nativeEvent }) => setListHeight(nativeEvent.layout.height)}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingHorizontal: gutter }]}
    />
  );
}

const styles = StyleSheet.create({
  // The list is inverted, so `flex-end` puts a short chat at the top.
  content: { flexGrow: 1, justifyContent: 'flex-end' },
  row: { paddingVertical: sizes.cardGap / 2 },
});
