type TapListener = (id: string) => void;

interface TapBuffer {
  emit: TapListener;
  /** Replaces the listener. Returns the unsubscribe function. */
  subscribe(listener: TapListener): () => void;
}

/**
 * Holds the latest notification tap until a listener subscribes: on a cold
 * start or behind the PIN screen, the tap precedes the navigator.
 */
export function createTapBuffer(): TapBuffer {
  let activeListener: TapListener | null = null;
  let pendingId: string | null = null;

  return {
    emit(id) {
      if (activeListener) {
        activeListener(id);
      } else {
        pendingId = id;
      }
    },
    subscribe(listener) {
      const id = pendingId;
      activeListener = listener;
      pendingId = null;
      if (id !== null) {
        listener(id);
      }
      return () => {
        if (activeListener === listener) {
          activeListener = null;
        }
      };
    },
  };
}
