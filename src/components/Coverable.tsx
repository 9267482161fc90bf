import { createContext, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../theme';

/**
 * A sheet is a native window above the whole app, so it has to draw the lock
 * screen itself.
 */
interface SheetCover {
  cover: ReactNode;
  /** Called by a sheet while it is open. Returns the unregister function. */
  registerSheet(): () => void;
}

export const SheetCoverContext = createContext<SheetCover | null>(null);

interface CoverableProps {
  /** While present, it hides `children` from sight, touch and screen readers. */
  cover: ReactNode;
  children: ReactNode;
}

/** `children` stay mounted, so they keep their scroll offset and typed text. */
export function Coverable({ cover, children }: CoverableProps): ReactNode {
  return (
    <View style={styles.fill}>
      {/* A view that changes between flattened and not would remount its native children. */}
      <View
        collapsable={false}
        aria-hidden={Boolean(cover)}
        style={styles.fill}
      >
        {children}
      </View>
      {cover ? (
        <View collapsable={false} style={styles.cover}>
          {cover}
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  cover: { position: 'absolute', inset: 0, backgroundColor: colors.night },
});
