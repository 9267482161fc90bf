import IconArrowUp from '@tabler/icons-react-native/IconArrowUp';
import IconMicrophone from '@tabler/icons-react-native/IconMicrophone';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, TextInput } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Stack';
import { Touchable } from '../../components/Touchable';
import { MAX_QUESTION_LENGTH } from '../../domain/ask/routeQuestion';
import { clamp } from '../../domain/statistics';
import { colors, radii, typography } from '../../theme';
import { ListeningPanel } from './ListeningPanel';
import { useVoiceInput } from './useVoiceInput';
import { VoiceFailureCard } from './VoiceFailureCard';

const CONTROL_SIZE = 48;
const COUNTER_MIN_LENGTH = 200;
const CHARACTERS_PER_LINE = 24;
const MAX_LINE_COUNT = 4;

function LengthCounter({ length }: { length: number }): ReactNode {
  const { t } = useTranslation();
  const values = { length, limit: MAX_QUESTION_LENGTH };
  return length > MAX_QUESTION_LENGTH ? (
    <AppText role="alert" variant="small" color={colors.danger}>
      {t('ask.composer.tooLong', values)}
    </AppText>
  ) : (
    <AppText variant="small">{t('ask.composer.length', values)}</AppText>
  );
}

interface ComposerProps {
  isBusy: boolean;
  /** Resolves to false when the question must stay in the field. */
  onAsk: (question: string) => Promise<boolean>;
}

export function Composer({ isBusy, onAsk }: ComposerProps): ReactNode {
  const { t } = useTranslation();
  const inputRef = useRef<TextInput>(null);
  const [draft, setDraft] = useState('');
  const voice = useVoiceInput(submitQuestion);
  const length = draft.trim().length;
  const lineCount = clamp(
    Math.ceil(draft.length / CHARACTERS_PER_LINE),
    1,
    MAX_LINE_COUNT,
  );
  const isMicrophoneShown = length === 0 && !voice.isDenied;
  const isDisabled = !isMicrophoneShown && length === 0;

  async function submitQuestion(question: string): Promise<void> {
    if (isBusy || question.trim() === '') {
      return;
    }
    voice.dismiss();
    setDraft(question);
    if (await onAsk(question)) {
      // Text typed while the question was being answered stays.
      setDraft(current => (current === question ? '' : current));
    }
  }

  if (voice.state.status === 'listening') {
    return (
      <ListeningPanel
        partialText={voice.state.partialText}
        onFinish={voice.stop}
        onCancel={voice.dismiss}
      />
    );
  }
  return (
    <>
      {voice.state.status === 'failed' && (
        <VoiceFailureCard
          failure={voice.state.failure}
          voice={voice}
          onUseKeyboard={() => {
            voice.dismiss();
            inputRef.current?.focus();
          }}
        />
      )}
      {length >= COUNTER_MIN_LENGTH && <LengthCounter length={length} />}
      <Row gap={10} align="flex-end">
        {/* No maxLength: it would silently cut a pasted red flag. */}
        <TextInput
          ref={inputRef}
          aria-label={t('ask.composer.label')}
          placeholder={t('ask.composer.placeholder')}
          placeholderTextColor={colors.secondary}
          value={draft}
          onChangeText={setDraft}
          onFocus={voice.dismiss}
          onSubmitEditing={() => submitQuestion(draft)}
          multiline
          numberOfLines={lineCount}
          submitBehavior="submit"
          enterKeyHint="send"
          autoCorrect={false}
          autoComplete="off"
          style={styles.input}
        />
        <Touchable
          aria-label={t(
            isMicrophoneShown ? 'ask.composer.speak' : 'ask.composer.send',
          )}
          aria-busy={isBusy}
          disabled={isDisabled || isBusy}
          onPress={
            isMicrophoneShown ? voice.start : () => submitQuestion(draft)
          }
          style={[styles.action, isDisabled && styles.disabledAction]}
        >
          {isBusy ? (
            <ActivityIndicator aria-hidden color={colors.white} />
          ) : (
            <Icon
              icon={isMicrophoneShown ? IconMicrophone : IconArrowUp}
              size={22}
              color={isDisabled ? colors.secondary : colors.white}
            />
          )}
        </Touchable>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  input: {
    ...typography.body,
    flex: 1,
    minHeight: CONTROL_SIZE,
    paddingHorizontal: 18,
    paddingVertical: 12,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    borderRadius: CONTROL_SIZE / 2,
    backgroundColor: colors.field,
    color: colors.text,
    outlineColor: colors.primary,
    textAlignVertical: 'center',
    includeFontPadding: false,
  },
  action: {
    width: CONTROL_SIZE,
    height: CONTROL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
  disabledAction: { backgroundColor: colors.track },
});
