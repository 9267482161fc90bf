import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
  type Metrics,
} from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { ToastHost } from './components/ToastHost';
import { ServicesContext, useServices } from './hooks/useServices';
import { i18n } from './i18n';
import { LockGate } from './screens/lock/LockGate';
import { DeletionGate } from './screens/startup/DeletionGate';
import { LanguageGate } from './screens/startup/LanguageGate';
import { RecoveryBoundary } from './screens/startup/RecoveryBoundary';
import { StartupGate } from './screens/startup/StartupGate';
import type { ServiceContext } from './services/context';
import { createStore, reloadOnChange } from './store/createStore';
import { colors } from './theme';

/** Everything that holds her data in memory. `onRestart` replaces it with a new one. */
function Session({ onRestart }: { onRestart: () => void }): ReactNode {
  const context = useServices();
  const [store] = useState(() => createStore(context));

  useEffect(() => reloadOnChange(store, context), [store, context]);

  return (
    <StoreProvider store={store}>
      <LanguageGate>
        <DeletionGate onDeleted={onRestart}>
          <RecoveryBoundary onRetry={onRestart}>
            <LockGate>
              <StartupGate />
              <ToastHost />
            </LockGate>
          </RecoveryBoundary>
        </DeletionGate>
      </LanguageGate>
    </StoreProvider>
  );
}

interface AppProps {
  /** The entry point shares it with the background work that runs without React. */
  context: ServiceContext;
  safeAreaMetrics?: Metrics | null;
}

export function App({
  context,
  safeAreaMetrics = initialWindowMetrics,
}: AppProps): ReactNode {
  const [sessionIndex, setSessionIndex] = useState(0);
  const restartSession = useCallback(
    () => setSessionIndex(index => index + 1),
    [],
  );

  return (
    <ServicesContext value={context}>
      <I18nextProvider i18n={i18n}>
        <GestureHandlerRootView style={styles.root}>
          <SafeAreaProvider initialMetrics={safeAreaMetrics}>
            <StatusBar barStyle="dark-content" />
            <Session key={sessionIndex} onRestart={restartSession} />
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </I18nextProvider>
    </ServicesContext>
  );
}

const styles = StyleSheet.create({
  // The native launch screen would otherwise show through a fade between screens.
  root: { flex: 1, backgroundColor: colors.page },
});
