import { useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

const STEP_MS = 50;
const STEP_FRACTION = 0.1;

/** Rises to `target` in steps, and falls to it at once. */
export function useCountUp(target: number): number {
  const [count, setCount] = useState(target);
  const isMotionReduced = useReducedMotion();
  if (count > target || (isMotionReduced && count < target)) {
    setCount(target);
  }

  useEffect(() => {
    if (count >= target) {
      return undefined;
    }
    const timer = setTimeout(
      () => setCount(count + Math.ceil((target - count) * STEP_FRACTION)),
      STEP_MS,
    );
    return () => clearTimeout(timer);
  }, [count, target]);

  return count;
}
