import { Fragment, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { AppText } from '../../components/AppText';
import { AppBubble, UserBubble } from '../../components/ChatBubble';
import { FadeInView } from '../../components/FadeInView';
import { Lotus } from '../../components/Lotus';
import type {
  AssessmentAnswers,
  QuestionId,
} from '../../domain/profile/assessment';
import { useFormats } from '../../hooks/useFormats';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { useScreenPadding } from '../../hooks/useScreenPadding';
import { colors } from '../../theme';
import {
  getAnswerText,
  getQuestionHint,
  getQuestionText,
} from './questionText';

const VERTICAL_PADDING = 14;

interface TranscriptProps {
  greeting: string;
  answeredIds: readonly QuestionId[];
  currentId: QuestionId;
  answers: AssessmentAnswers;
}

export function Transcript({
  greeting,
  answeredIds,
  currentId,
  answers,
}: TranscriptProps): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const { gutter } = useScreenPadding();
  const scrollView = useRef<ScrollView>(null);
  const scrollToQuestion = (): void =>
    scrollView.current?.scrollToEnd({ animated: false });
  const hint = getQuestionHint(currentId, t);
  const [questionHeight, setQuestionHeight] = useState(0);
  const { height: windowHeight } = useWindowDimensions();
  // The whole question stays visible, as long as that leaves room to answer it.
  const minHeight = Math.min(
    questionHeight + 2 * VERTICAL_PADDING,
    windowHeight * (useIsKeyboardVisible() ? 0.15 : 0.4),
  );

  return (
    <ScrollView
      ref={scrollView}
      tabIndex={0}
      onContentSizeChange={scrollToQuestion}
      onLayout={scrollToQuestion}
      style={[styles.transcript, { minHeight }]}
      contentContainerStyle={[styles.content, { paddingHorizontal: gutter }]}
    >
      <View style={styles.mark}>
        <Lotus size={72} strokeWidth={3} />
      </View>
      <AppBubble>
        <AppText>{greeting}</AppText>
      </AppBubble>
      {answeredIds.map(id => (
        <Fragment key={id}>
          <AppBubble>
            <AppText weight="medium" color={colors.text}>
              {getQuestionText(id, t)}
            </AppText>
          </AppBubble>
          <UserBubble text={getAnswerText(id, answers, t, formats)} />
        </Fragment>
      ))}
      <FadeInView
        key={currentId}
        aria-live="polite"
        onLayout={event => setQuestionHeight(event.nativeEvent.layout.height)}
      >
        <AppBubble>
          <AppText role="heading" variant="section">
            {getQuestionText(currentId, t)}
          </AppText>
          {hint !== undefined && <AppText variant="small">{hint}</AppText>}
        </AppBubble>
      </FadeInView>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  transcript: { flex: 1 },
  mark: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  content: {
    flexGrow: 1,
    gap: 10,
    paddingVertical: VERTICAL_PADDING,
  },
});
