import IconX from '@tabler/icons-react-native/IconX';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useScreenPadding } from '../hooks/useScreenPadding';
import { colors, radii } from '../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Column, Row } from './Stack';

/** A shorter movement stays a tap on the close button. */
const MIN_DRAG_DISTANCE = 10;
const CLOSE_DISTANCE = 80;

interface SheetPanelProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** The white part of a Sheet. Its handle and title row can be dragged down to close it. */
export function SheetPanel({
  title,
  onClose,
  children,
}: SheetPanelProps): ReactNode {
  const { t } = useTranslation();
  const { gutter } = useScreenPadding();
  const insets = useSafeAreaInsets();
  const offset = useSharedValue(0);
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: offset.get() }],
  }));
  const dragGesture = usePanGesture({
    runOnJS: true,
    activeOffsetY: MIN_DRAG_DISTANCE,
    onUpdate: ({ translationY }) => offset.set(Math.max(0, translationY)),
    onDeactivate: ({ translationY, canceled }) => {
      // `onClose` may ask a question and leave the sheet open.
      offset.set(withTiming(0));
      if (!canceled && translationY > CLOSE_DISTANCE) {
        onClose();
      }
    },
  });

  return (
    <Animated.View
      style={[styles.panel, { paddingBottom: insets.bottom + 16 }, offsetStyle]}
    >
      <GestureDetector gesture={dragGesture}>
        <Column
          collapsable={false}
          gap={6}
          style={{ paddingHorizontal: gutter }}
        >
          <View style={styles.handle} />
          <Row justify="space-between">
            <AppText role="heading" variant="title">
              {title}
            </AppText>
            <IconButton
              icon={IconX}
              label={t('common.close')}
              variant="plain"
              onPress={onClose}
            />
          </Row>
        </Column>
      </GestureDetector>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexShrink: 1,
    gap: 6,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: 10,
    borderRadius: radii.pill,
    backgroundColor: colors.primaryTint20,
  },
});
