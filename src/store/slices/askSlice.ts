import {
  askQuestion,
  type AskOutcome,
  type Question,
} from '../../services/ask/askQuestion';
import { clearChat } from '../../services/ask/clearChat';
import {
  FIRST_PAGE_CURSOR,
  loadChatPage,
  type ChatPage,
} from '../../services/ask/loadChatPage';
import { callService, serviceApi } from '../serviceApi';

export const {
  useChatHistoryInfiniteQuery,
  useAskQuestionMutation,
  useClearChatMutation,
} = serviceApi.injectEndpoints({
  endpoints: build => ({
    chatHistory: build.infiniteQuery<ChatPage, void, number>({
      infiniteQueryOptions: {
        initialPageParam: FIRST_PAGE_CURSOR,
        getNextPageParam: lastPage => lastPage.nextCursor,
      },
      queryFn: callService((context, { pageParam }) =>
        loadChatPage(context, pageParam),
      ),
      // The other topics decide which linked practice is safe for her.
      providesTags: ['chat', 'profile', 'cycle', 'manualReadings'],
    }),
    askQuestion: build.mutation<AskOutcome, Question>({
      queryFn: callService(askQuestion),
    }),
    clearChat: build.mutation<void, void>({
      queryFn: callService(clearChat),
    }),
  }),
});
