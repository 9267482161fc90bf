import { useEffect, useRef, useState, type RefObject } from 'react';
import type { ScrollView, ScrollViewProps, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

/** Leaves the start of the next step visible. */
const BOTTOM_MARGIN = 56;
/** Keeps a tall step clear of the back button. */
const TOP_MARGIN = 64;

interface CurrentStepScroll {
  scrollProps: Pick<ScrollViewProps, 'onLayout' | 'onContentSizeChange'> & {
    ref: RefObject<ScrollView | null>;
  };
  contentRef: RefObject<View | null>;
  currentStepRef: RefObject<View | null>;
}

/**
 * Scrolls the current step to the bottom edge, which keeps the most of the
 * picture in view. A change of layout moves the step, so it scrolls again then.
 */
export function useCurrentStepScroll(
  currentStepIndex: number | null,
): CurrentStepScroll {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const currentStepRef = useRef<View>(null);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (currentStepIndex === null || !contentRef.current) {
      return;
    }
    currentStepRef.current?.measureLayout(
      contentRef.current,
      (_left, top, _width, height) => {
        const y = Math.min(
          top + height + BOTTOM_MARGIN - viewportHeight,
          top - TOP_MARGIN,
        );
        scrollRef.current?.scrollTo({
          y: Math.max(0, y),
          animated: !isMotionReduced,
        });
      },
    );
  }, [currentStepIndex, viewportHeight, contentHeight, isMotionReduced]);

  return {
    scrollProps: {
      ref: scrollRef,
      onLayout: event => setViewportHeight(event.nativeEvent.layout.height),
      onContentSizeChange: (_width, height) => setContentHeight(height),
    },
    contentRef,
    currentStepRef,
  };
}
