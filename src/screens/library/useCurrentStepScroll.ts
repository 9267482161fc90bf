import { useEffect, useRef, type RefObject } from 'react';
import type { LayoutChangeEvent, ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

/** Leaves the start of the next step visible. */
const BOTTOM_MARGIN = 56;

interface CurrentStepScroll {
  scrollProps: {
    ref: RefObject<ScrollView | null>;
    onLayout: (event: LayoutChangeEvent) => void;
  };
  contentRef: RefObject<View | null>;
  currentStepRef: RefObject<View | null>;
}

/** Scrolls the current step to the bottom edge, which keeps the most of the picture in view. */
export function useCurrentStepScroll(
  currentStepIndex: number | null,
): CurrentStepScroll {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const currentStepRef = useRef<View>(null);
  const viewportHeightRef = useRef(0);
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (currentStepIndex === null || !contentRef.current) {
      return;
    }
    currentStepRef.current?.measureLayout(
      contentRef.current,
      (_left, top, _width, height) => {
        const y = Math.max(
          0,
          top + height + BOTTOM_MARGIN - viewportHeightRef.current,
        );
        scrollRef.current?.scrollTo({ y, animated: !isMotionReduced });
      },
    );
  }, [currentStepIndex, isMotionReduced]);

  return {
    scrollProps: {
      ref: scrollRef,
      onLayout: event => {
        viewportHeightRef.current = event.nativeEvent.layout.height;
      },
    },
    contentRef,
    currentStepRef,
  };
}
